import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useDeleteRoom } from '../../api/rooms';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';

/** Deletes the room of the enclosing form, and closes that form. */
export default function DeleteRoomButton({ room }) {
  const navigation = useNavigation();
  const { reset } = useFormContext();
  const { isDirty } = useFormState();
  const deleteRoom = useDeleteRoom();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // A form that is still dirty would ask to discard its changes.
  const canClose = deleteRoom.isSuccess && !isDirty;

  useEffect(() => {
    if (canClose) navigation.goBack();
  }, [canClose, navigation]);

  function handleDeleted() {
    showSuccessToast(`${room.name} deleted`);
    reset();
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
