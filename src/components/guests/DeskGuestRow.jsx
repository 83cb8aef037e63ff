import Undo2 from 'lucide-react-native/icons/undo-2';
import { useUndoCheckIn } from '../../api/guests/deskGuests';
import { useToday } from '../../hooks/useCenterTime';
import { formatTime, getDatePart } from '../../lib/dates';
import ActionMenu from '../ui/ActionMenu';
import Caption from '../ui/Caption';
import StartTime from '../ui/StartTime';
import CheckInButton from './CheckInButton';
import GuestRow from './GuestRow';
import PassPrice from './PassPrice';

/** `children` follow the host's name. */
export default function DeskGuestRow({ guest, children }) {
  const isToday = getDatePart(guest.expectedAt) === useToday();
  const menuProps = isToday &&
    guest.isUndoable && { trailing: <CheckInMenu guest={guest} /> };
  return (
    <GuestRow
      guest={guest}
      leading={<StartTime instant={guest.expectedAt} />}
      subtitle={`Visiting ${guest.member.name}`}
      action={isToday && <CheckInButton guest={guest} />}
      {...menuProps}
    >
      {children}
      {guest.checkedInAt && (
        <Caption weight="semibold" color="success">
          Checked in at {formatTime(guest.checkedInAt)}
        </Caption>
      )}
      <PassPrice amount={guest.overageAmount} />
    </GuestRow>
  );
}

function CheckInMenu({ guest: { id, name, member, isWalkIn } }) {
  const undoCheckIn = useUndoCheckIn();
  const undoAction = {
    title: 'Undo check-in',
    icon: Undo2,
    dialog: {
      title: 'Undo this check-in?',
      message: `${member.name} gets the guest pass back, but may already have been told that ${name} is here.`,
      mutation: undoCheckIn,
      variables: id,
      confirmTitle: isWalkIn ? 'Remove walk-in' : 'Mark as not arrived',
      successMessage: `${name} is ${isWalkIn ? 'removed' : 'expected again'}`,
      closeTitle: 'Keep check-in',
    },
  };
  return <ActionMenu title={name} actions={[undoAction]} />;
}
