import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../../lib/dates';
import { sizes, spacing } from '../../../theme/metrics';
import Badge from '../../ui/Badge';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { describeRoom } from './roomLabels';
import RoomPhoto from './RoomPhoto';
import SlotStrip, { TimeAxis } from './SlotStrip';

/** `slots` is undefined while the day's availability is unknown. */
export default function RoomCard({ room, slots, onPress }) {
  const firstFreeSlot = slots?.find(slot => slot.status === 'free');
  return (
    <Card padded={false} onPress={onPress}>
      <RoomPhoto room={room} variant="card" />
      <Column gap="xxs" style={styles.details}>
        <Row>
          <Column fill>
            <Text variant="heading" numberOfLines={2}>
              {room.name}
            </Text>
          </Column>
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
          <Caption>{describeRoom(room)}</Caption>
        </Row>
        <Column gap="xs" style={styles.strip}>
          {slots && (
            <>
              <SlotStrip slots={slots} />
              <TimeAxis slots={slots} />
            </>
          )}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  // Reserved while availability loads, so that the card keeps its height.
  strip: { minHeight: spacing.lg + spacing.xs, marginTop: spacing.sm },
});
