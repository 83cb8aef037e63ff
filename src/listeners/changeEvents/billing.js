import { DESK_SUMMARY_KEY } from '../../api/deskSummary';
import { HOME_KEY } from '../../api/home';
import { INVOICES_KEY } from '../../api/invoices';
import { PAYMENTS_KEY } from '../../api/payments';

export const BILLING_EVENTS = {
  'invoice:changed': () => [
    INVOICES_KEY,
    PAYMENTS_KEY,
    HOME_KEY,
    DESK_SUMMARY_KEY,
  ],
};
