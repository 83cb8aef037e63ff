import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {
  useBooking,
  useMoveBooking,
  useMovePreview,
} from '../../api/bookings/bookings';
import { useRoom } from '../../api/bookings/rooms';
import OverageCallout from '../../components/bookings/OverageCallout';
import ConfirmationPhoto from '../../components/bookings/rooms/ConfirmationPhoto';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import SubmitFooter from '../../components/layout/SubmitFooter';
import Footnote from '../../components/ui/Footnote';
import ListRow from '../../components/ui/ListRow';
import MemberRow from '../../components/ui/MemberRow';
import RowGroup from '../../components/ui/RowGroup';
import { showErrorToast } from '../../hooks/toasts';
import { useToday } from '../../hooks/useCenterTime';
import { useOveragePrice } from '../../hooks/useOveragePrice';
import { useWrite } from '../../hooks/useWrite';
import { formatDayAndTimeRange } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';

/** The booking's own room can be inactive, and the room list then lacks it. */
function useTargetRoom(bookingQuery, roomId) {
  const roomQuery = useRoom(roomId);
  const booking = bookingQuery.data;
  return booking && booking.roomId !== roomId
    ? roomQuery
    : { ...bookingQuery, data: booking?.room };
}

/** With `isDesk`, staff change a member's booking. */
export default function MoveConfirmScreen({ navigation, route }) {
  const {
    bookingId,
    roomId,
    range,
    isDesk,
    returnRouteName = 'MyBookings',
  } = route.params;
  const roomRange = { roomId, ...range };
  const bookingQuery = useBooking(bookingId, { isDesk });
  const booking = bookingQuery.data;
  const roomQuery = useTargetRoom(bookingQuery, roomId);
  const write = useWrite();
  const previewQuery = useMovePreview(bookingId, roomRange, { isDesk, write });
  const moveBooking = useMoveBooking(bookingId, { isDesk });
  const price = useOveragePrice(previewQuery);

  function handleError(moveError) {
    if (moveError.code !== 'booking_conflict') return write.setError(moveError);
    showErrorToast(moveError);
    navigation.goBack();
  }

  function saveChange() {
    const move = {
      ...roomRange,
      version: booking?.version,
      expectedAmount: previewQuery.data.overageAmount,
    };
    write.startWrite({
      title: 'Change booking',
      send: () => moveBooking.mutateAsync(move),
      successMessage: 'Booking changed',
      onSuccess: () =>
        navigation.popTo(returnRouteName, undefined, { merge: true }),
      onError: handleError,
    });
  }

  return (
    <Screen
      footer={
        <SubmitFooter
          title={isDesk ? 'Save and notify' : 'Save change'}
          loading={write.isPending}
          error={write.error}
          price={price}
          onPress={saveChange}
        />
      }
    >
      <QueryContent query={roomQuery} gap="field">
        {room => (
          <>
            <RowGroup header={!isDesk && <ConfirmationPhoto room={room} />}>
              {booking?.member && <MemberRow member={booking.member} />}
              <RangeRow
                label="New"
                icon={CalendarCheck}
                room={room}
                range={range}
                usedHours={previewQuery.data?.hours}
              />
              {booking && (
                <RangeRow
                  label="Old"
                  icon={CalendarOff}
                  tone="neutral"
                  room={booking.room}
                  range={booking}
                  usedHours={booking.hours}
                />
              )}
            </RowGroup>
            <OverageCallout
              overage={previewQuery.data}
              possessive={isDesk ? 'their' : 'your'}
            />
            <Footnote>If the new time is taken, the old one is kept.</Footnote>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function RangeRow({ label, room, range, usedHours, ...tileProps }) {
  const today = useToday();
  return (
    <ListRow
      {...tileProps}
      title={`${label}: ${formatDayAndTimeRange(range, today)}`}
      subtitle={joinDetails(
        room.name,
        usedHours !== undefined && formatCount(usedHours, 'room hour'),
      )}
    />
  );
}
