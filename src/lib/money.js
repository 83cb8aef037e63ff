// Creating a formatter is slow on Hermes.
const formattersByCurrency = {};

function createFormatters(currency) {
  const options = { style: 'currency', currency };
  const standard = new Intl.NumberFormat('en-US', options);
  const fractional = new Intl.NumberFormat('en-US', {
    ...options,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const rounded = new Intl.NumberFormat('en-US', {
    ...options,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const hasMinorUnit = standard.resolvedOptions().maximumFractionDigits !== 0;
  return { fractional, rounded, integer: hasMinorUnit ? fractional : standard };
}

function getFormatters(currency) {
  formattersByCurrency[currency] ??= createFormatters(currency);
  return formattersByCurrency[currency];
}

/**
 * Formats one of the API's decimal strings with two places, or with none if it is an integer in a
 * currency without a minor unit. The app does no arithmetic on money.
 */
export function formatMoney(amount, currency) {
  const { fractional, integer } = getFormatters(currency);
  const value = Number(amount);
  return (Number.isInteger(value) ? integer : fractional).format(value);
}

export function formatRoundedMoney(amount, currency) {
  return getFormatters(currency).rounded.format(Number(amount));
}

/** Returns what precedes the digits in formatMoney, such as "$" or "MX$". */
export function getCurrencyPrefix(currency) {
  return formatMoney(0, currency).split(/[.0]/)[0];
}

export function formatSignedMoney(amount, currency) {
  return `${isPositiveAmount(amount) ? '+' : ''}${formatMoney(amount, currency)}`;
}

export function formatAbsoluteMoney(amount, currency) {
  return formatMoney(Math.abs(amount), currency);
}

export function isPositiveAmount(amount) {
  return Number(amount) > 0;
}

export function isNegativeAmount(amount) {
  return Number(amount) < 0;
}

export function isZeroAmount(amount) {
  return Number(amount) === 0;
}
