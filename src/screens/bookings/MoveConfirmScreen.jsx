import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {
  useBooking,
  useMoveBooking,
  useMovePreview,
} from '../../api/bookings/bookings';
import { useRoom } from '../../api/bookings/rooms';
import OverageCallout from '../../components/bookings/OverageCallout';
import RoomPhoto from '../../components/bookings/rooms/RoomPhoto';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import SubmitFooter from '../../components/layout/SubmitFooter';
import Footnote from '../../components/ui/Footnote';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import { showErrorToast } from '../../hooks/toasts';
import { useToday } from '../../hooks/useCenterTime';
import { useOveragePrice } from '../../hooks/useOveragePrice';
import { useWrite } from '../../hooks/useWrite';
import { countHours, formatDayAndTimeRange } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';

/** The booking's own room can be inactive, and the room list then lacks it. */
function useTargetRoom(bookingQuery, roomId) {
  const roomQuery = useRoom(roomId);
  const booking = bookingQuery.data;
  return booking && booking.roomId !== roomId
    ? roomQuery
    : { ...bookingQuery, data: booking?.room };
}

export default function MoveConfirmScreen({ navigation, route }) {
  const { bookingId, roomId, range } = route.params;
  const roomRange = { roomId, ...range };
  const bookingQuery = useBooking(bookingId);
  const booking = bookingQuery.data;
  const roomQuery = useTargetRoom(bookingQuery, roomId);
  const previewQuery = useMovePreview(bookingId, roomRange);
  const moveBooking = useMoveBooking(bookingId);
  const price = useOveragePrice(previewQuery);
  const { startWrite, isPending, error, setError } = useWrite();

  function handleError(moveError) {
    if (moveError.code !== 'booking_conflict') return setError(moveError);
    showErrorToast(moveError);
    navigation.goBack();
  }

  function saveChange() {
    const move = {
      ...roomRange,
      version: booking?.version,
      expectedAmount: previewQuery.data.overageAmount,
    };
    startWrite({
      title: 'Change booking',
      send: () => moveBooking.mutateAsync(move),
      successMessage: 'Booking changed',
      onSuccess: () => navigation.popTo('MyBookings'),
      onError: handleError,
    });
  }

  return (
    <Screen
      footer={
        <SubmitFooter
          title="Save change"
          loading={isPending}
          error={error}
          price={price}
          onPress={saveChange}
        />
      }
    >
      <QueryContent query={roomQuery} gap="field">
        {room => (
          <>
            <RowGroup header={<RoomPhoto room={room} variant="hero" />}>
              <RangeRow
                label="New"
                icon={CalendarCheck}
                room={room}
                range={range}
              />
              {booking && (
                <RangeRow
                  label="Old"
                  icon={CalendarOff}
                  tone="neutral"
                  room={booking.room}
                  range={booking}
                />
              )}
            </RowGroup>
            <OverageCallout overage={previewQuery.data} />
            <Footnote>If the new time is taken, you keep the old one.</Footnote>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function RangeRow({ label, room, range, ...tileProps }) {
  const today = useToday();
  return (
    <ListRow
      {...tileProps}
      title={`${label}: ${formatDayAndTimeRange(range, today)}`}
      subtitle={joinDetails(
        room.name,
        formatCount(countHours(range), 'room hour'),
      )}
    />
  );
}
