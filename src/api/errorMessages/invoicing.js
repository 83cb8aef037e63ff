export const INVOICING_MESSAGES = {
  negative_total:
    "The discounts are larger than the charges. The total can't be negative.",
  invalid_period: "Can't be before the start",
};
