import RoomSchedule from '../../components/booking/RoomSchedule';
import { useRoomHeader } from '../../components/booking/useRoomHeader';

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
