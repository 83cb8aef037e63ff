// Creating a formatter is slow on Hermes.
const formattersByCurrency = {};

/** Formats one of the API's decimal strings. The app does no arithmetic on money. */
export function formatMoney(amount, currency) {
  formattersByCurrency[currency] ??= new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return formattersByCurrency[currency].format(Number(amount));
}

export function isPositiveAmount(amount) {
  return Number(amount) > 0;
}
