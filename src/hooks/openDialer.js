import { Linking } from 'react-native';
import { showErrorToast } from './toasts';

export async function openDialer(dialUrl) {
  try {
    await Linking.openURL(dialUrl);
  } catch {
    // iOS also rejects when the user cancels its call prompt.
    const hasDialer = await Linking.canOpenURL(dialUrl).catch(() => false);
    if (!hasDialer) showErrorToast({ code: 'dialer_unavailable' });
  }
}
