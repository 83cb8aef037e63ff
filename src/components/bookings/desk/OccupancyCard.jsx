import { StyleSheet } from 'react-native';
import { useAvailability, useRooms } from '../../../api/bookings/rooms';
import { buildRoomDay } from '../../../lib/slots';
import { useNow } from '../../../stores/clockStore';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import SlotStrip, { TimeAxis } from '../rooms/SlotStrip';

/** The free slots of every active room on `date`. It repeats the list below it, so screen readers skip it. */
export default function OccupancyCard({ date }) {
  const now = useNow();
  const rooms = useRooms().data?.items;
  const availability = useAvailability(date).data;
  if (!rooms?.length || !availability) return null;
  return (
    <Card aria-hidden>
      <Column gap="sm">
        <OccupancyRow label="Free times" color="primary">
          <TimeAxis slots={availability.slots} />
        </OccupancyRow>
        {rooms.map(room => (
          <OccupancyRow key={room.id} label={room.name}>
            <SlotStrip slots={buildRoomDay(availability, room.id, now).slots} />
          </OccupancyRow>
        ))}
      </Column>
    </Card>
  );
}

function OccupancyRow({ label, color, children }) {
  return (
    <Row>
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      <Column style={styles.strip}>{children}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 2 },
  strip: { flex: 5 },
});
