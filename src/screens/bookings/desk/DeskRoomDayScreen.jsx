import RoomSchedule from '../../../components/bookings/grid/RoomSchedule';
import { useRoomHeader } from '../../../components/bookings/rooms/useRoomHeader';

export default function DeskRoomDayScreen({ navigation, route }) {
  const { room, date, member, title } = route.params;
  useRoomHeader(room);
  return (
    <RoomSchedule
      room={room}
      initialDate={date}
      onContinue={range =>
        navigation.navigate('DeskBookingConfirm', {
          room,
          range,
          member,
          title,
        })
      }
    />
  );
}
