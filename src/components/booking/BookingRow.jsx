import { formatTimeRange } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { useNow } from '../../stores/clockStore';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import RoomPhoto from './RoomPhoto';

export default function BookingRow({ booking, onCancel }) {
  return (
    <ListRow
      leading={<RoomPhoto room={booking.room} variant="thumbnail" />}
      title={booking.title}
      subtitle={joinDetails(formatTimeRange(booking), booking.room.name)}
      trailing={<BookingAction booking={booking} onCancel={onCancel} />}
    />
  );
}

function BookingAction({ booking, onCancel }) {
  const now = useNow();
  if (booking.status === 'cancelled')
    return <Badge label="Cancelled" tone="neutral" />;
  if (Date.parse(booking.end) <= now) return null;
  if (Date.parse(booking.start) <= now)
    return <Badge label="Now" tone="success" />;
  return (
    <Button
      title="Cancel"
      aria-label={`Cancel ${booking.title}`}
      variant="tonal"
      compact
      requiresConnection
      onPress={onCancel}
    />
  );
}
