export const INVOICING_MESSAGES = {
  negative_total:
    "The discounts are larger than the charges. The total can't be negative.",
  invalid_period: "Can't be before the start",
  empty_invoice: 'There is nothing to invoice yet. Add a line.',
  plan_fee_not_due:
    'This member has no plan fee left to invoice for that month. Switch it off and try again.',
  plan_name_taken: 'Another plan has this name',
  future_usage: "Can't be in the future",
};
