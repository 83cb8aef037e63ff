import { useRooms } from '../../../api/bookings/rooms';
import QueryFallback from '../../layout/QueryFallback';
import BottomSheet from '../../ui/BottomSheet';
import Footnote from '../../ui/Footnote';
import RowGroup from '../../ui/RowGroup';
import RoomRow from './RoomRow';

/** Lists the active rooms. Choosing one calls `onClose`, then `onSelect`. */
export default function RoomSheet({ visible, onSelect, onClose }) {
  const roomsQuery = useRooms();
  const rooms = roomsQuery.data?.items;

  function selectRoom(room) {
    onClose();
    onSelect(room);
  }

  return (
    <BottomSheet title="Choose a room" visible={visible} onClose={onClose}>
      {rooms ? (
        <RowGroup>
          {rooms.map(room => (
            <RoomRow
              key={room.id}
              room={room}
              onPress={() => selectRoom(room)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={roomsQuery} />
      )}
      {rooms?.length === 0 && (
        <Footnote>No room can be booked at the moment.</Footnote>
      )}
    </BottomSheet>
  );
}
