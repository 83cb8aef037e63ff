import { INVOICE_AFFECTED_KEYS } from './deskInvoices';

export const BILLING_EVENTS = {
  'invoice:changed': () => INVOICE_AFFECTED_KEYS,
};
