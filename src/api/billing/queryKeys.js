export const INVOICES_KEY = ['invoices'];
export const PAYMENTS_KEY = ['payments'];
export const BILLING_PREVIEWS_KEY = ['billing-previews'];

export const BILLING_KEYS_BY_EVENT = {
  'invoice:changed': [INVOICES_KEY, PAYMENTS_KEY, BILLING_PREVIEWS_KEY],
  'company:changed': [INVOICES_KEY, PAYMENTS_KEY, BILLING_PREVIEWS_KEY],
  'member:changed': [BILLING_PREVIEWS_KEY],
  'plan:changed': [BILLING_PREVIEWS_KEY],
  'usage:changed': [BILLING_PREVIEWS_KEY],
};
