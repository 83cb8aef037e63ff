import { useState } from 'react';
import { useDeleteRoom } from '../../../api/bookings/deskRooms';
import Button from '../../ui/Button';
import MutationDialog from '../../ui/MutationDialog';

export default function DeleteRoomButton({ room, onDeleted }) {
  const deleteRoom = useDeleteRoom();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        title="Delete room"
        variant="danger"
        requiresConnection
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <MutationDialog
          title={`Delete ${room.name}?`}
          message="It leaves every list, and this can't be undone. Past bookings keep its name."
          mutation={deleteRoom}
          variables={room.id}
          confirmTitle="Delete for good"
          successMessage={`${room.name} deleted`}
          closeTitle="Keep room"
          onSuccess={onDeleted}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
