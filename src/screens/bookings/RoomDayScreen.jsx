import RoomSchedule from '../../components/bookings/grid/RoomSchedule';
import { useRoomHeader } from '../../components/bookings/rooms/useRoomHeader';

export default function RoomDayScreen({ navigation, route }) {
  const { roomId, date, range: initialRange, title } = route.params;
  useRoomHeader(roomId);
  return (
    <RoomSchedule
      roomId={roomId}
      initialDate={date}
      initialRange={initialRange}
      showsAllowance
      onContinue={range =>
        navigation.navigate('BookingConfirm', { roomId, range, title })
      }
    />
  );
}
