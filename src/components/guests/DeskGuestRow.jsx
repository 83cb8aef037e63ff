import { useCheckInGuest } from '../../api/guests/deskGuests';
import Text from '../ui/Text';
import { showErrorToast, showSuccessToast } from '../ui/Toast';
import GuestRow from './GuestRow';

export default function DeskGuestRow({ guest }) {
  const { mutateAsync, isPending, variables } = useCheckInGuest();

  function checkInGuest() {
    mutateAsync(guest.id).then(
      () => showSuccessToast(`${guest.name} is checked in`),
      showErrorToast,
    );
  }

  return (
    <GuestRow
      guest={guest}
      // Three lines and a button leave no room for an icon at 320 points.
      leading={null}
      action={{
        title: 'Check in',
        // FlashList reuses a row, with its state, for another guest.
        loading: isPending && variables === guest.id,
        onPress: checkInGuest,
      }}
    >
      <Text variant="caption">Visiting {guest.member.name}</Text>
    </GuestRow>
  );
}
