import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {
  useBooking,
  useMoveBooking,
  useMovePreview,
} from '../../api/bookings/bookings';
import { useRoom } from '../../api/bookings/rooms';
import AllowanceWarning from '../../components/bookings/AllowanceWarning';
import { reportReservation } from '../../components/bookings/reservationFeedback';
import RoomPhoto from '../../components/bookings/rooms/RoomPhoto';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import Footnote from '../../components/ui/Footnote';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import { showErrorToast } from '../../hooks/toasts';
import { useToday } from '../../hooks/useCenterTime';
import { countHours, formatDayAndTimeRange } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';

export default function MoveConfirmScreen({ navigation, route }) {
  const { bookingId, roomId, range } = route.params;
  const roomRange = { roomId, ...range };
  const booking = useBooking(bookingId).data;
  const roomQuery = useRoom(roomId);
  const previewQuery = useMovePreview(bookingId, roomRange);
  const moveBooking = useMoveBooking(bookingId);

  async function saveChange() {
    const isMoved = await reportReservation(
      moveBooking.mutateAsync(roomRange),
      'Booking changed',
    );
    if (isMoved) navigation.popTo('MyBookings');
    else navigation.goBack();
  }

  return (
    <Screen
      footer={
        <>
          <Footnote>If the new time is taken, you keep the old one.</Footnote>
          <Button
            title="Save change"
            loading={moveBooking.isPending}
            requiresConnection
            onPress={() => saveChange().catch(showErrorToast)}
          />
        </>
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
            <AllowanceWarning query={previewQuery} />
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
