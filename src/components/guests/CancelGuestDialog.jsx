import { useCancelGuest } from '../../api/guests/guests';
import { formatDate, formatTime } from '../../lib/dates';
import MutationDialog from '../ui/MutationDialog';

export default function CancelGuestDialog({ guest, onClose }) {
  const cancelGuest = useCancelGuest();

  return (
    <MutationDialog
      title="Cancel this visit?"
      message={`Reception will no longer expect ${guest.name} on ${formatDate(guest.expectedAt)} at ${formatTime(guest.expectedAt)}.`}
      mutation={cancelGuest}
      variables={guest.id}
      confirmTitle="Cancel visit"
      successMessage="Visit cancelled"
      closeTitle="Keep visit"
      onClose={onClose}
    />
  );
}
