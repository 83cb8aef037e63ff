import { useRoom } from '../../../api/bookings/rooms';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { joinDetails } from '../../../lib/text';
import { formatCapacity } from './roomLabels';

/** Puts the room's name and capacity in the stack's header. */
export function useRoomHeader(roomId) {
  const room = useRoom(roomId).data;
  useScreenTitle(room && joinDetails(room.name, formatCapacity(room)));
}
