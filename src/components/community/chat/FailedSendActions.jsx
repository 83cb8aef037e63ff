import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useSendMessage } from '../../../api/community/chatOutbox';
import { removeUnsentMessage } from '../../../stores/chatOutboxStore';
import { useIsSocketConnected } from '../../../stores/socketStore';
import Button from '../../ui/Button';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { showErrorToast } from '../../ui/Toast';

export default function FailedSendActions({ message }) {
  const { recipientId, clientMessageId, text } = message;
  const isConnected = useIsSocketConnected();
  const sendMessage = useSendMessage(recipientId);

  return (
    <Row justify="flex-end" wrap>
      <Text role="alert" variant="caption" weight="semibold" color="error">
        Not sent
      </Text>
      <Button
        title="Discard"
        variant="outline"
        compact
        onPress={() => removeUnsentMessage(clientMessageId)}
      />
      <Button
        title="Retry"
        icon={RotateCw}
        variant="tonal"
        compact
        disabled={!isConnected}
        onPress={() =>
          sendMessage
            .mutateAsync({ clientMessageId, text })
            .catch(showErrorToast)
        }
      />
    </Row>
  );
}
