import { useDeleteRoomBlock } from '../../api/deskBookings';
import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';

export default function UnblockRoomDialog({ block, onClose }) {
  const deleteBlock = useDeleteRoomBlock();

  function handleDeleted() {
    showSuccessToast(`${block.room.name} is unblocked`);
    onClose();
  }

  return (
    <ConfirmDialog
      title={`Unblock ${block.room.name}?`}
      message={`Members can book it again for all of the time blocked for “${block.title}”.`}
      error={deleteBlock.error}
      confirmButton={{
        title: 'Unblock room',
        requiresConnection: true,
        loading: deleteBlock.isPending,
        onPress: () =>
          deleteBlock.mutate(block.id, { onSuccess: handleDeleted }),
      }}
      dismissTitle="Keep blocked"
      onDismiss={onClose}
    />
  );
}
