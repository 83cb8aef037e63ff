import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useAvailability } from '../../api/bookings/rooms';
import { formatDuration } from '../../lib/bookings';
import { countHours, formatTime, getDatePart } from '../../lib/dates';
import { buildRoomDay, listLaterEnds } from '../../lib/slots';
import { useNow } from '../../stores/clockStore';
import QueryFallback from '../layout/QueryFallback';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

/**
 * The content of a sheet that offers later ends, since the start of a running booking can no longer be
 * selected on the grid. `moveParams` are further params of the MoveConfirm route.
 */
export default function ExtendOptions({ booking, moveParams, onClose }) {
  const navigation = useNavigation();
  const now = useNow();
  const availabilityQuery = useAvailability(getDatePart(booking.start));

  function openConfirmation(end) {
    onClose();
    navigation.navigate('MoveConfirm', {
      ...moveParams,
      bookingId: booking.id,
      roomId: booking.roomId,
      range: { start: booking.start, end },
    });
  }

  if (!availabilityQuery.data)
    return <QueryFallback query={availabilityQuery} />;
  const ends = listLaterEnds(
    buildRoomDay(availabilityQuery.data, booking.roomId, now),
    booking,
  );
  if (ends.length === 0) {
    return (
      <EmptyState
        icon={Clock}
        title="No more time in this room"
        message={`${booking.room.name} can't be kept past ${formatTime(booking.end)}. Another room may be free.`}
      />
    );
  }
  return (
    <RowGroup>
      {ends.map(end => (
        <ListRow
          key={end}
          title={`Until ${formatTime(end)}`}
          subtitle={`Adds ${formatDuration(countHours({ start: booking.end, end }))}`}
          onPress={() => openConfirmation(end)}
        />
      ))}
    </RowGroup>
  );
}
