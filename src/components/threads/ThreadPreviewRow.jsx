import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useCenterTime';
import { formatTimeOrDay } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { spacing } from '../../theme/metrics';
import Caption from '../ui/Caption';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A thread in a list. An unread one has an `unreadLabel` for screen readers, and shows `unreadBadge`. */
export default function ThreadPreviewRow({
  leading,
  title,
  titleLineCount = 1,
  subtitle,
  preview,
  sentAt,
  unreadLabel,
  unreadBadge,
  onPress,
}) {
  const timeLabel = formatTimeOrDay(sentAt, useToday());
  const isUnread = Boolean(unreadLabel);
  return (
    <Touchable
      aria-label={joinDetails(title, unreadLabel, subtitle, preview, timeLabel)}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <Column fill gap="xxs">
        <Row align="baseline">
          <Text
            variant="rowTitle"
            weight={isUnread ? 'bold' : 'semibold'}
            numberOfLines={titleLineCount}
            style={styles.fill}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            color={isUnread ? 'primary' : 'textMuted'}
            compact
          >
            {timeLabel}
          </Text>
        </Row>
        {Boolean(subtitle) && <Caption numberOfLines={1}>{subtitle}</Caption>}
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
          {isUnread && unreadBadge}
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
