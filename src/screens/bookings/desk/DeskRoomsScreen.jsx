import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useDeskRooms } from '../../../api/bookings/deskRooms';
import RoomRow from '../../../components/bookings/rooms/RoomRow';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';

export default function DeskRoomsScreen({ navigation }) {
  const roomsQuery = useDeskRooms();
  return (
    <Screen
      footer={
        <Button
          title="Add room"
          icon={Plus}
          requiresConnection
          onPress={() => navigation.navigate('RoomEditor')}
        />
      }
    >
      <QueryList
        query={roomsQuery}
        itemNames={['room']}
        renderItem={room => (
          <RoomRow
            room={room}
            onPress={() =>
              navigation.navigate('RoomEditor', { roomId: room.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={DoorOpen}
            title="No rooms yet"
            message="Add your first room, and members can book it right away."
          />
        }
      />
    </Screen>
  );
}
