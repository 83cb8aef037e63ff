import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../hooks/useCenterTime';
import { formatRelativeDay, formatTime, getDatePart } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import Avatar from '../../ui/Avatar';
import Column from '../../ui/Column';
import CountBadge from '../../ui/CountBadge';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { DELETED_MESSAGE_LABEL } from './MessageBubble';

export default function ConversationRow({ conversation }) {
  const navigation = useNavigation();
  const today = useToday();
  const { member, lastMessage, unreadCount } = conversation;
  const { senderId, sentAt, text } = lastMessage;
  const isUnread = unreadCount > 0;
  const senderPrefix = senderId === member.id ? '' : 'You: ';
  const preview = text ? senderPrefix + text : DELETED_MESSAGE_LABEL;
  const timeLabel =
    getDatePart(sentAt) === today
      ? formatTime(sentAt)
      : formatRelativeDay(sentAt, today);
  return (
    <Touchable
      aria-label={joinDetails(
        member.name,
        isUnread && `${unreadCount} unread`,
        preview,
        timeLabel,
      )}
      onPress={() => navigation.navigate('Chat', { memberId: member.id })}
      style={styles.row}
    >
      <Avatar member={member} />
      <Column fill gap="xxs">
        <Row>
          <Text
            variant="rowTitle"
            weight={isUnread ? 'bold' : 'semibold'}
            numberOfLines={1}
            style={styles.fill}
          >
            {member.name}
          </Text>
          <Text
            variant="caption"
            color={isUnread ? 'primary' : 'textMuted'}
            compact
          >
            {timeLabel}
          </Text>
        </Row>
        <Row>
          <Text
            variant="label"
            weight="regular"
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.card,
  },
  fill: { flex: 1 },
});
