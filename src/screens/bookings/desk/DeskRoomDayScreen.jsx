import RoomSchedule from '../../../components/bookings/grid/RoomSchedule';
import { useRoomHeader } from '../../../components/bookings/rooms/useRoomHeader';

export default function DeskRoomDayScreen({ navigation, route }) {
  const { roomId, date, range: initialRange, memberId, title } = route.params;
  useRoomHeader(roomId);
  return (
    <RoomSchedule
      roomId={roomId}
      initialDate={date}
      initialRange={initialRange}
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
