import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBooking } from '../../api/bookings/bookings';
import RoomSchedule from '../../components/bookings/grid/RoomSchedule';
import RoomSheet from '../../components/bookings/rooms/RoomSheet';
import QueryScreen from '../../components/layout/QueryScreen';
import PickerField from '../../components/ui/PickerField';
import { getDatePart } from '../../lib/dates';

/** With `isDesk`, staff move a member's booking. The params are passed on to MoveConfirm. */
export default function MoveBookingScreen({ route }) {
  const { bookingId, isDesk } = route.params;
  return (
    <QueryScreen query={useBooking(bookingId, { isDesk })}>
      {booking => <MoveSchedule booking={booking} params={route.params} />}
    </QueryScreen>
  );
}

function MoveSchedule({ booking, params }) {
  const navigation = useNavigation();
  const [room, setRoom] = useState(booking.room);
  return (
    <RoomSchedule
      roomId={room.id}
      initialDate={getDatePart(booking.start)}
      movedBooking={booking}
      showsAllowance={!params.isDesk}
      header={
        <PickerField
          label={params.isDesk ? `Room for ${booking.member.name}` : 'Room'}
          title={room.name}
        >
          {sheet => <RoomSheet onSelect={setRoom} {...sheet} />}
        </PickerField>
      }
      onContinue={range =>
        navigation.navigate('MoveConfirm', {
          ...params,
          roomId: room.id,
          range,
        })
      }
    />
  );
}
