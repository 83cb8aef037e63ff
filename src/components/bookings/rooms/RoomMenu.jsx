import { useDeleteRoom } from '../../../api/bookings/deskRooms';
import ConfirmButton from '../../ui/ConfirmButton';

export default function DeleteRoomButton({ room, onDeleted }) {
  const dialog = {
    title: `Delete ${room.name}?`,
    message:
      "It leaves every list, and this can't be undone. Past bookings keep its name.",
    mutation: useDeleteRoom(),
    variables: room.id,
    confirmTitle: 'Delete for good',
    successMessage: `${room.name} deleted`,
    closeTitle: 'Keep room',
    onSuccess: onDeleted,
  };
  return <ConfirmButton title="Delete room" variant="danger" dialog={dialog} />;
}
