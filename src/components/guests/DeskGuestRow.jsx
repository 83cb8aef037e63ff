import { useCenter } from '../../api/dashboards/home';
import { useCheckInGuest, useUndoCheckIn } from '../../api/guests/deskGuests';
import { formatMoney, isPositiveAmount } from '../../lib/money';
import ConfirmButton from '../ui/ConfirmButton';
import MutationButton from '../ui/MutationButton';
import RowActions from '../ui/RowActions';
import Text from '../ui/Text';
import GuestRow from './GuestRow';

export default function DeskGuestRow({ guest }) {
  const checkInGuest = useCheckInGuest();
  const undoCheckIn = useUndoCheckIn();
  return (
    <GuestRow
      guest={guest}
      // Three lines and a button leave no room for an icon at 320 points.
      leading={null}
      action={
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
      }
    >
      <Text variant="caption">Visiting {guest.member.name}</Text>
      {guest.status === 'arrived' ? (
        <RowActions>
          <UndoCheckInButton guest={guest} mutation={undoCheckIn} />
        </RowActions>
      ) : (
        <PassPrice amount={guest.overageAmount} />
      )}
    </GuestRow>
  );
}

function PassPrice({ amount }) {
  const { currency } = useCenter();
  if (!isPositiveAmount(amount)) return null;
  return (
    <Text variant="caption" weight="semibold" color="warning">
      Extra pass: {formatMoney(amount, currency)} plus tax
    </Text>
  );
}

function UndoCheckInButton({ guest, mutation }) {
  return (
    <ConfirmButton
      title="Undo check-in"
      aria-label={`Undo check-in of ${guest.name}`}
      variant="outline"
      compact
      dialog={{
        title: 'Undo this check-in?',
        message: `${guest.member.name} gets the guest pass back, but may already have been told that ${guest.name} is here.`,
        mutation,
        variables: guest.id,
        confirmTitle: 'Mark as not arrived',
        successMessage: `${guest.name} is expected again`,
        closeTitle: 'Keep check-in',
      }}
    />
  );
}
