import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { showErrorToast } from '../../../hooks/toasts';
import Button from '../../ui/Button';

export default function CallBackButton({ dialUrl, ...buttonProps }) {
  function openDialer() {
    Linking.openURL(dialUrl).catch(() =>
      showErrorToast({ code: 'dialer_unavailable' }),
    );
  }

  return (
    <Button
      title="Call back"
      icon={Phone}
      onPress={openDialer}
      {...buttonProps}
    />
  );
}
