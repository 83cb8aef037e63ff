import { useDeleteRoomBlock } from '../../../api/bookings/deskBookings';
import { formatBlockRange } from '../../../lib/bookings';
import MutationDialog from '../../ui/MutationDialog';

export default function UnblockRoomDialog({ block, onClose }) {
  const roomName = block.room.name;
  const allRoomsProps = block.seriesId && {
    title: 'Unblock which rooms?',
    message: `${roomName} is part of a block of all rooms for “${block.title}”, ${formatBlockRange(block)}. Unblocking frees all of that time.`,
    confirmTitle: 'Unblock only this room',
    alternative: {
      confirmTitle: 'Unblock all rooms',
      variables: 'all',
      successMessage: 'Rooms unblocked',
    },
  };
  return (
    <MutationDialog
      title={`Unblock ${roomName}?`}
      message={`It is blocked for “${block.title}”, ${formatBlockRange(block)}. Unblocking frees all of that time.`}
      mutation={useDeleteRoomBlock(block.id)}
      variables="single"
      confirmTitle="Unblock room"
      successMessage={`${roomName} is unblocked`}
      closeTitle="Keep blocked"
      onClose={onClose}
      {...allRoomsProps}
    />
  );
}
