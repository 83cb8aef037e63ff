import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSendMessage } from '../../../api/community/chatOutbox';
import { showErrorToast } from '../../../hooks/toasts';
import { formatRelativeDay, formatTime } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { removeUnsentMessage } from '../../../stores/chatOutboxStore';
import { useIsSocketConnected } from '../../../stores/socketStore';
import { sizes, spacing } from '../../../theme/metrics';
import Button from '../../ui/Button';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import MessageBubble from './MessageBubble';

const READ_MARK = { label: 'Read', icon: CheckCheck, color: 'primary' };
const SENT_MARK = { label: 'Sent', icon: Check, color: 'textMuted' };

/** Takes the fields of a row from buildThreadRows. */
export default memo(function MessageRow({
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
    <Column
      gap="label"
      align={isOwn ? 'flex-end' : 'flex-start'}
      style={styles.row}
    >
      {separatorDate && (
        <Text
          role="heading"
          variant="caption"
          color="textMuted"
          style={styles.separator}
        >
          {formatRelativeDay(separatorDate, today)}
        </Text>
      )}
      <MessageBubble message={message} isOwn={isOwn} onPress={selectMessage} />
      {isGroupEnd && (
        <MessageStatus message={message} hasReadMark={hasReadMark} />
      )}
    </Column>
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

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.label },
  separator: { alignSelf: 'center', marginVertical: spacing.label },
});
