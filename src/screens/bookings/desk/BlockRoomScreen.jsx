import { useAvailability, useRooms } from '../../../api/bookings/rooms';
import RoomBlockForm from '../../../components/bookings/desk/RoomBlockForm';
import QueryScreen from '../../../components/layout/QueryScreen';

export default function BlockRoomScreen({ route }) {
  const { date } = route.params;
  const roomsQuery = useRooms();
  const availabilityQuery = useAvailability(date);
  if (!roomsQuery.data) return <QueryScreen query={roomsQuery} />;
  if (!availabilityQuery.data) return <QueryScreen query={availabilityQuery} />;
  return (
    <RoomBlockForm
      date={date}
      rooms={roomsQuery.data.items}
      slots={availabilityQuery.data.slots}
    />
  );
}
