import DoorOpen from 'lucide-react-native/icons/door-open';
import { useAvailability, useRooms } from '../../api/bookings/rooms';
import DateStrip from '../../components/bookings/DateStrip';
import RoomCard from '../../components/bookings/rooms/RoomCard';
import { useSelectedDate } from '../../components/bookings/useSelectedDate';
import QueryList from '../../components/layout/QueryList';
import RefreshError from '../../components/layout/RefreshError';
import TabScreen from '../../components/layout/TabScreen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Skeleton from '../../components/ui/Skeleton';
import { buildRoomDay } from '../../lib/slots';
import { useNow } from '../../stores/clockStore';
import { sizes } from '../../theme/metrics';

export default function RoomsScreen({ navigation }) {
  const now = useNow();
  const [date, setDate] = useSelectedDate();
  const roomsQuery = useRooms();
  const availabilityQuery = useAvailability(date);
  const availability = availabilityQuery.data;

  return (
    <TabScreen
      title="Book a room"
      action={
        <Button
          title="My bookings"
          variant="tonal"
          compact
          onPress={() => navigation.navigate('MyBookings')}
        />
      }
      header={
        <>
          <DateStrip
            date={date}
            maxDate={availability?.lastBookableDate}
            onChange={setDate}
          />
          {roomsQuery.isSuccess && (
            <RefreshError
              query={availabilityQuery}
              title="We couldn't load free times"
            />
          )}
        </>
      }
    >
      <QueryList
        query={roomsQuery}
        separateCards
        renderItem={room => (
          <RoomCard
            room={room}
            slots={
              availability && buildRoomDay(availability, room.id, now).slots
            }
            onPress={() =>
              navigation.navigate('RoomDay', { roomId: room.id, date })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={DoorOpen}
            title="No rooms yet"
            message="Rooms appear here once reception adds them."
          />
        }
        skeleton={<Skeleton blockHeights={[sizes.cardForm, sizes.cardForm]} />}
      />
    </TabScreen>
  );
}
