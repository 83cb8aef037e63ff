import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { formatRelativeDay, formatTime } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { sizes, spacing } from '../../../theme/metrics';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import FailedSendActions from './FailedSendActions';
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
      <Text variant="caption" color="textMuted">
        {message.sendStatus
          ? 'Sending…'
          : joinDetails(formatTime(message.sentAt), mark && mark.label)}
      </Text>
      {mark && (
        <Icon icon={mark.icon} color={mark.color} size={sizes.iconSmall} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.label },
  separator: { alignSelf: 'center', marginVertical: spacing.label },
});
