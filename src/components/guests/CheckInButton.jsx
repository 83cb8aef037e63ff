import { useCheckInGuest, useUndoCheckIn } from '../../api/guests/deskGuests';
import MutationButton from '../ui/MutationButton';

export default function CheckInButton({ guest }) {
  const checkInGuest = useCheckInGuest();
  const undoCheckIn = useUndoCheckIn();
  return (
    <MutationButton
      title="Check in"
      aria-label={`Check in ${guest.name}`}
      variant="tonal"
      compact
      mutation={checkInGuest}
      variables={guest}
      successMessage={`${guest.name} is checked in`}
      undo={() => undoCheckIn.mutateAsync(guest.id)}
    />
  );
}
