import RoomSchedule from '../../components/bookings/grid/RoomSchedule';
import { useRoomHeader } from '../../components/bookings/rooms/useRoomHeader';

export default function RoomDayScreen({ navigation, route }) {
  const { room, date, title } = route.params;
  useRoomHeader(room);
  return (
    <RoomSchedule
      room={room}
      initialDate={date}
      showsAllowance
      onContinue={range =>
        navigation.navigate('BookingConfirm', { room, range, title })
      }
    />
  );
}
