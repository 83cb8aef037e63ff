import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBooking } from '../../api/bookings/bookings';
import RoomSchedule from '../../components/bookings/grid/RoomSchedule';
import RoomSheet from '../../components/bookings/rooms/RoomSheet';
import QueryScreen from '../../components/layout/QueryScreen';
import PickerField from '../../components/ui/PickerField';
import { getDatePart } from '../../lib/dates';

export default function MoveBookingScreen({ route }) {
  return (
    <QueryScreen query={useBooking(route.params.bookingId)}>
      {booking => <MoveSchedule booking={booking} />}
    </QueryScreen>
  );
}

function MoveSchedule({ booking }) {
  const navigation = useNavigation();
  const [room, setRoom] = useState(booking.room);
  return (
    <RoomSchedule
      roomId={room.id}
      initialDate={getDatePart(booking.start)}
      movedBooking={booking}
      showsAllowance
      header={
        <PickerField label="Room" title={room.name}>
          {sheet => <RoomSheet onSelect={setRoom} {...sheet} />}
        </PickerField>
      }
      onContinue={range =>
        navigation.navigate('MoveConfirm', {
          bookingId: booking.id,
          roomId: room.id,
          range,
        })
      }
    />
  );
}
