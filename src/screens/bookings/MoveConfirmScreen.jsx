import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { z } from 'zod/v3';
import { useMoveBooking, useMovePreview } from '../../api/bookings/bookings';
import AllowanceWarning from '../../components/bookings/AllowanceWarning';
import { reportReservation } from '../../components/bookings/reservationFeedback';
import RoomPhoto from '../../components/bookings/rooms/RoomPhoto';
import FormScreen from '../../components/layout/FormScreen';
import Footnote from '../../components/ui/Footnote';
import IconTile from '../../components/ui/IconTile';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import { useApiForm } from '../../hooks/useApiForm';
import { useToday } from '../../hooks/useCenterTime';
import { countHours, formatDayAndTimeRange } from '../../lib/dates';
import { formatCount, joinDetails } from '../../lib/text';

const schema = z.object({});

export default function MoveConfirmScreen({ navigation, route }) {
  const { booking, room, range } = route.params;
  const roomRange = { roomId: room.id, ...range };
  const previewQuery = useMovePreview(booking.id, roomRange);
  const moveBooking = useMoveBooking(booking.id);
  const form = useApiForm({ schema, defaultValues: {}, onSubmit: saveChange });

  async function saveChange() {
    const isMoved = await reportReservation(
      moveBooking.mutateAsync(roomRange),
      'Booking changed',
    );
    if (isMoved) navigation.popTo('MyBookings');
    else navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      submitTitle="Save change"
      footer={
        <Footnote>If the new time is taken, you keep the old one.</Footnote>
      }
    >
      <RowGroup header={<RoomPhoto room={room} variant="hero" />}>
        <RangeRow label="New" icon={CalendarCheck} room={room} range={range} />
        <RangeRow
          label="Old"
          icon={CalendarOff}
          tone="neutral"
          room={booking.room}
          range={booking}
        />
      </RowGroup>
      <AllowanceWarning query={previewQuery} />
    </FormScreen>
  );
}

function RangeRow({ label, room, range, ...tileProps }) {
  const today = useToday();
  return (
    <ListRow
      leading={<IconTile {...tileProps} />}
      title={`${label}: ${formatDayAndTimeRange(range, today)}`}
      subtitle={joinDetails(
        room.name,
        formatCount(countHours(range), 'room hour'),
      )}
    />
  );
}
