import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { formatTime } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';
import { createStyleHook } from '../../theme';
import { COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme/metrics';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import RoomPhoto from './RoomPhoto';

const SLOTS_PER_LABEL = 8;

export function describeRoom(room) {
  return joinDetails(
    formatCount(room.capacity, 'person', 'people'),
    ...room.amenities,
  );
}

/** `slots` is undefined while the day's availability is unknown. */
export default function RoomCard({ room, slots, onPress }) {
  const styles = useStyles();
  const firstFreeSlot = slots?.find(slot => slot.status === 'free');
  return (
    <Card padded={false} onPress={onPress}>
      <RoomPhoto room={room} variant="card" />
      <Column gap="xxs" style={styles.details}>
        <Row justify="space-between">
          <Text variant="heading">{room.name}</Text>
          {firstFreeSlot && (
            <Badge
              label={`Free at ${formatTime(firstFreeSlot.start)}`}
              tone="success"
            />
          )}
          {slots && !firstFreeSlot && (
            <Badge label="No free slots" tone="neutral" />
          )}
        </Row>
        <Row gap="label">
          <Icon icon={Users} size={sizes.iconSmall} />
          <Text variant="caption" color="textMuted">
            {describeRoom(room)}
          </Text>
        </Row>
        <View style={styles.strip}>{slots && <SlotStrip slots={slots} />}</View>
      </Column>
    </Card>
  );
}

function SlotStrip({ slots }) {
  const styles = useStyles();
  const labelInstants = [
    ...slots
      .filter((_, index) => index % SLOTS_PER_LABEL === 0)
      .map(slot => slot.start),
    slots.at(-1).end,
  ];
  return (
    <Column aria-hidden gap="xs">
      <Row gap="xxs">
        {slots.map(slot => (
          <View
            key={slot.start}
            style={[styles.mark, slot.status === 'free' && styles.freeMark]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        {labelInstants.map(instant => (
          <Text
            key={instant}
            variant="micro"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatTime(instant)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  details: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  // Reserved while availability loads, so that the card keeps its height.
  strip: { minHeight: spacing.lg + spacing.xs, marginTop: spacing.sm },
  mark: {
    flex: 1,
    height: sizes.bar + spacing.xxs,
    borderRadius: radii.mark,
    backgroundColor: colors.divider,
  },
  freeMark: { backgroundColor: colors.accent },
}));
