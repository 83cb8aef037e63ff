import RoomSchedule from '../../components/booking/RoomSchedule';
import { useRoomHeader } from '../../components/booking/useRoomHeader';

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
