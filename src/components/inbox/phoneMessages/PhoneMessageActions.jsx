import { useNavigation } from '@react-navigation/native';
import Reply from 'lucide-react-native/icons/reply';
import { hasOpenReply } from '../../../lib/phoneMessages';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import Button from '../../ui/Button';
import CellRow from '../../ui/CellRow';
import CallBackButton from './CallBackButton';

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
        onPress={() =>
          navigation.navigate('PhoneMessageReply', { messageId: message.id })
        }
      />
      {dialUrl && <CallBackButton dialUrl={dialUrl} />}
    </CellRow>
  );
}
