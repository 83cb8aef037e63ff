import { Linking } from 'react-native';
import { showErrorToast } from './toasts';

/** Opens `url` in another app, and shows the message of `errorCode` if no app handles it. */
export function openUrl(url, errorCode) {
  Linking.openURL(url).catch(() => showErrorToast({ code: errorCode }));
}
