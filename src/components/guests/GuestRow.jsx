import UserCheck from 'lucide-react-native/icons/user-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useToday } from '../../hooks/useCenterTime';
import { formatTime, getDatePart } from '../../lib/dates';
import Button from '../ui/Button';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import GuestStatusBadge from './GuestStatusBadge';

/** `action` holds the props of the Button that shows while the guest is still expected. */
export default function GuestRow({ guest, action, ...rowProps }) {
  const today = useToday();
  const isExpected =
    guest.status === 'expected' && getDatePart(guest.expectedAt) >= today;
  return (
    <ListRow
      leading={
        guest.checkedInAt ? (
          <IconTile icon={UserCheck} tone="success" />
        ) : (
          <IconTile
            icon={UserRound}
            tone={isExpected ? 'primary' : 'neutral'}
          />
        )
      }
      title={guest.name}
      subtitle={
        guest.checkedInAt
          ? `Checked in at ${formatTime(guest.checkedInAt)}`
          : `Expected at ${formatTime(guest.expectedAt)}`
      }
      trailing={
        isExpected ? (
          <Button
            aria-label={`${action.title} ${guest.name}`}
            variant="tonal"
            compact
            requiresConnection
            {...action}
          />
        ) : (
          <GuestStatusBadge guest={guest} />
        )
      }
      {...rowProps}
    />
  );
}
