import { useAvailability, useRooms } from '../../../api/bookings/rooms';
import RoomBlockForm from '../../../components/bookings/desk/RoomBlockForm';
import QueryFallback from '../../../components/layout/QueryFallback';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';

export default function BlockRoomScreen({ route }) {
  const { date } = route.params;
  const roomsQuery = useRooms();
  const availabilityQuery = useAvailability(date);
  const unloadedQuery = [roomsQuery, availabilityQuery].find(
    query => !query.data,
  );
  if (unloadedQuery) {
    return (
      <Screen>
        <ScrollContent>
          <QueryFallback query={unloadedQuery} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <RoomBlockForm
      date={date}
      rooms={roomsQuery.data.items}
      slots={availabilityQuery.data.slots}
    />
  );
}
