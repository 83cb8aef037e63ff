import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Reply from 'lucide-react-native/icons/reply';
import { Linking } from 'react-native';
import { hasOpenReply } from '../../lib/calls';
import { buildDialUrl } from '../../lib/phoneNumbers';
import Button from '../ui/Button';
import CellRow from '../ui/CellRow';
import { showErrorToast } from '../ui/Toast';

function openDialer(dialUrl) {
  Linking.openURL(dialUrl).catch(() =>
    showErrorToast({ code: 'dialer_unavailable' }),
  );
}

export default function PhoneMessageActions({ message }) {
  const navigation = useNavigation();
  const dialUrl = buildDialUrl(message.callerNumber);
  return (
    <CellRow>
      <Button
        title={hasOpenReply(message) ? 'Edit reply' : 'Reply'}
        variant={dialUrl ? 'tonal' : 'primary'}
        icon={Reply}
        requiresConnection
        onPress={() => navigation.navigate('PhoneMessageReply', { message })}
      />
      {dialUrl && (
        <Button
          title="Call back"
          icon={Phone}
          onPress={() => openDialer(dialUrl)}
        />
      )}
    </CellRow>
  );
}
