import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import { Keyboard } from 'react-native';
import { useSendMessage } from '../../../api/community/chatOutbox';
import { getErrorMessage } from '../../../api/errorMessages';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatTime } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { removeUnsentMessage } from '../../../stores/chatOutboxStore';
import { useIsSocketConnected } from '../../../stores/socketStore';
import { sizes } from '../../../theme/metrics';
import MessageBubble from '../../threads/MessageBubble';
import MessageRow from '../../threads/MessageRow';
import Button from '../../ui/Button';
import Caption from '../../ui/Caption';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

const READ_MARK = { label: 'Read', icon: CheckCheck, color: 'primary' };
const SENT_MARK = { label: 'Sent', icon: Check, color: 'textMuted' };

/** Takes the fields of a row from buildChatRows. */
export default memo(function ChatMessageRow({
  message,
  isOwn,
  separatorDate,
  isGroupEnd,
  hasReadMark,
  today,
  onSelect,
}) {
  function selectMessage() {
    Keyboard.dismiss();
    onSelect(message);
  }

  return (
    <MessageRow isOwn={isOwn} separatorDate={separatorDate} today={today}>
      <MessageBubble message={message} isOwn={isOwn} onPress={selectMessage} />
      {isGroupEnd && (
        <MessageStatus message={message} hasReadMark={hasReadMark} />
      )}
    </MessageRow>
  );
});

function MessageStatus({ message, hasReadMark }) {
  if (message.sendStatus === 'failed')
    return <FailedSendActions message={message} />;
  const mark = hasReadMark && (message.read ? READ_MARK : SENT_MARK);
  return (
    <Row gap="xs">
      <Caption>
        {message.sendStatus
          ? 'Sending…'
          : joinDetails(formatTime(message.sentAt), mark && mark.label)}
      </Caption>
      {mark && (
        <Icon icon={mark.icon} color={mark.color} size={sizes.iconSmall} />
      )}
    </Row>
  );
}

function FailedSendActions({ message }) {
  const { recipientId, clientMessageId, text, refusalCode } = message;
  const isConnected = useIsSocketConnected();
  const sendMessage = useSendMessage(recipientId);
  const statusText = joinDetails(
    'Not sent',
    refusalCode && getErrorMessage({ code: refusalCode }),
  );
  useAnnouncement(statusText);

  return (
    <Row justify="flex-end" wrap>
      <Text
        role="alert"
        variant="caption"
        weight="semibold"
        color="error"
        align="right"
      >
        {statusText}
      </Text>
      <Row>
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
          onPress={() => sendMessage.mutate({ clientMessageId, text })}
        />
      </Row>
    </Row>
  );
}
