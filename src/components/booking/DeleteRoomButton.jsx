import { useState } from 'react';
import { useDeleteRoom } from '../../api/rooms';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';

export default function DeleteRoomButton({ room, onDeleted }) {
  const deleteRoom = useDeleteRoom();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleDeleted() {
    showSuccessToast(`${room.name} deleted`);
    onDeleted();
  }

  function dismissDialog() {
    setIsDialogOpen(false);
    if (deleteRoom.isError) deleteRoom.reset();
  }

  return (
    <>
      <Button
        title="Delete room"
        variant="danger"
        requiresConnection
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`Delete ${room.name}?`}
          message="It leaves every list, and this can't be undone. Past bookings keep its name."
          error={deleteRoom.error}
          confirmButton={{
            title: 'Delete for good',
            requiresConnection: true,
            loading: deleteRoom.isPending,
            onPress: () =>
              deleteRoom.mutate(room.id, { onSuccess: handleDeleted }),
          }}
          dismissTitle="Keep room"
          onDismiss={dismissDialog}
        />
      )}
    </>
  );
}
