import { Linking } from 'react-native';
import { showErrorToast } from '../../../hooks/toasts';
import Button from '../../ui/Button';

export default function DialButton({ dialUrl, ...buttonProps }) {
  function openDialer() {
    Linking.openURL(dialUrl).catch(() =>
      showErrorToast({ code: 'dialer_unavailable' }),
    );
  }

  return <Button onPress={openDialer} {...buttonProps} />;
}
