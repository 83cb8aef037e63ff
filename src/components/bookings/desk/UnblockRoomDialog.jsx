import { useDeleteRoomBlock } from '../../../api/bookings/deskBookings';
import ConfirmDialog from '../../ui/ConfirmDialog';
import { showSuccessToast } from '../../ui/Toast';
import ScopeSheet, { buildScopeButton } from '../ScopeSheet';

export default function UnblockRoomDialog({ block, onClose }) {
  const deleteBlock = useDeleteRoomBlock(block.id);
  const roomName = block.room.name;
  const action = { mutation: deleteBlock, onSuccess: handleDeleted };
  const dialogProps = {
    error: deleteBlock.error,
    closeTitle: 'Keep blocked',
    onClose,
  };

  function handleDeleted(_response, scope) {
    showSuccessToast(
      scope === 'single' ? `${roomName} is unblocked` : 'Rooms unblocked',
    );
    onClose();
  }

  return block.seriesId ? (
    <ScopeSheet
      title="Unblock which rooms?"
      message={`${roomName} was blocked together with the other rooms for “${block.title}”. Unblocking frees all of that time.`}
      confirmButtons={[
        buildScopeButton('Unblock only this room', 'single', action),
        buildScopeButton('Unblock all rooms', 'all', action),
      ]}
      {...dialogProps}
    />
  ) : (
    <ConfirmDialog
      title={`Unblock ${roomName}?`}
      message={`Members can book it again for all of the time blocked for “${block.title}”.`}
      confirmButton={buildScopeButton('Unblock room', 'single', action)}
      {...dialogProps}
    />
  );
}
