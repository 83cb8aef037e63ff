import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useAvailability } from '../../api/bookings/rooms';
import { countHours, formatTime, getDatePart } from '../../lib/dates';
import { buildRoomDay, listLaterEnds } from '../../lib/slots';
import { formatCount } from '../../lib/text';
import { useNow } from '../../stores/clockStore';
import QueryFallback from '../layout/QueryFallback';
import BottomSheet from '../ui/BottomSheet';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

/** Offers later ends for a running booking, whose start can no longer be selected on the grid. */
export default function ExtendBookingSheet({ booking, onClose }) {
  const navigation = useNavigation();

  function openConfirmation(end) {
    onClose();
    navigation.navigate('MoveConfirm', {
      bookingId: booking.id,
      roomId: booking.roomId,
      range: { start: booking.start, end },
    });
  }

  return (
    <BottomSheet title="Extend booking" visible onClose={onClose}>
      <EndOptions booking={booking} onSelect={openConfirmation} />
    </BottomSheet>
  );
}

function EndOptions({ booking, onSelect }) {
  const now = useNow();
  const availabilityQuery = useAvailability(getDatePart(booking.start));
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
          subtitle={`Adds ${formatCount(countHours({ start: booking.end, end }), 'room hour')}`}
          onPress={() => onSelect(end)}
        />
      ))}
    </RowGroup>
  );
}
