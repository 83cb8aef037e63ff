import Trash from 'lucide-react-native/icons/trash';
import { useDeleteRoom } from '../../../api/bookings/deskRooms';
import ScreenMenu from '../../layout/ScreenMenu';

export default function RoomMenu({ room, disabled, onDeleted }) {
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
  const deleteAction = {
    title: 'Delete room',
    icon: Trash,
    tone: 'error',
    disabled,
    dialog,
  };
  return <ScreenMenu title={room.name} actions={[deleteAction]} />;
}
