import { openUrl } from '../../../hooks/openUrl';

/** Opens a link of a payment page in the browser or in a bank's app. */
export function openPaymentLink(url) {
  openUrl(url, 'payment_app_missing');
}
