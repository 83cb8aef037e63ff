import { useCancelGuest } from '../../api/guests';
import { formatDate, formatTime } from '../../lib/dates';
import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';

export default function CancelGuestDialog({ guest, onClose }) {
  const cancelGuest = useCancelGuest();

  function handleCancelled() {
    showSuccessToast('Visit cancelled');
    onClose();
  }

  return (
    <ConfirmDialog
      title="Cancel this visit?"
      message={`Reception will no longer expect ${guest.name} on ${formatDate(guest.expectedAt)} at ${formatTime(guest.expectedAt)}.`}
      error={cancelGuest.error}
      confirmButton={{
        title: 'Cancel visit',
        requiresConnection: true,
        loading: cancelGuest.isPending,
        onPress: () =>
          cancelGuest.mutate(guest.id, { onSuccess: handleCancelled }),
      }}
      dismissTitle="Keep visit"
      onDismiss={onClose}
    />
  );
}
