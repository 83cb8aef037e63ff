import RoomSchedule from '../../../components/bookings/grid/RoomSchedule';
import { useRoomHeader } from '../../../components/bookings/rooms/useRoomHeader';

export default function DeskRoomDayScreen({ navigation, route }) {
  const { roomId, date, memberId, title } = route.params;
  useRoomHeader(roomId);
  return (
    <RoomSchedule
      roomId={roomId}
      initialDate={date}
      onContinue={range =>
        navigation.navigate('DeskBookingConfirm', {
          roomId,
          range,
          memberId,
          title,
        })
      }
    />
  );
}
