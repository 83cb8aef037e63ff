import { useUndoCheckIn } from '../../api/guests/deskGuests';
import { useToday } from '../../hooks/useCenterTime';
import { getDatePart } from '../../lib/dates';
import ConfirmButton from '../ui/ConfirmButton';
import RowActions from '../ui/RowActions';
import Text from '../ui/Text';
import CheckInButton from './CheckInButton';
import GuestRow from './GuestRow';
import PassPrice from './PassPrice';

export default function DeskGuestRow({ guest }) {
  const isToday = getDatePart(guest.expectedAt) === useToday();
  return (
    <GuestRow
      guest={guest}

      action={isToday && <CheckInButton guest={guest} />}
    >
      <Text variant="caption">
        Visiting {guest.member.name} · {guest.member.company}
      </Text>
      <PassPrice amount={guest.overageAmount} />
      {isToday && guest.status === 'arrived' && (
        <RowActions>
          <UndoCheckInButton guest={guest} />
        </RowActions>
      )}
    </GuestRow>
  );
}

function UndoCheckInButton({ guest: { id, name, member, isWalkIn } }) {
  const undoCheckIn = useUndoCheckIn();
  return (
    <ConfirmButton
      title="Undo check-in"
      aria-label={`Undo check-in of ${name}`}
      variant="outline"
      compact
      dialog={{
        title: 'Undo this check-in?',
        message: `${member.name} gets the guest pass back, but may already have been told that ${name} is here.`,
        mutation: undoCheckIn,
        variables: id,
        confirmTitle: isWalkIn ? 'Remove walk-in' : 'Mark as not arrived',
        successMessage: `${name} is ${isWalkIn ? 'removed' : 'expected again'}`,
        closeTitle: 'Keep check-in',
      }}
    />
  );
}
