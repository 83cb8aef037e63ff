import { Linking } from 'react-native';
import { showErrorToast } from '../../../hooks/toasts';

/** Opens a link of a payment page in the browser or in a bank's app. */
export function openPaymentLink(url) {
  Linking.openURL(url).catch(() =>
    showErrorToast({ code: 'payment_app_missing' }),
  );
}
