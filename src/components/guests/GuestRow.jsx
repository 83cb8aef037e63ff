import { useToday } from '../../hooks/useCenterTime';
import { formatTime, getDatePart } from '../../lib/dates';
import Badge from '../ui/Badge';
import ListRow from '../ui/ListRow';

const BADGES_BY_STATUS = {
  arrived: { label: 'Arrived', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expected: { label: 'No-show', tone: 'warning' },
};

/** `action` is the button that shows while the guest is still expected. */
export default function GuestRow({ guest, action, ...rowProps }) {
  const today = useToday();
  const isExpected =
    guest.status === 'expected' && getDatePart(guest.expectedAt) >= today;
  return (
    <ListRow
      title={guest.name}
      subtitle={
        guest.checkedInAt
          ? `Checked in at ${formatTime(guest.checkedInAt)}`
          : `Expected at ${formatTime(guest.expectedAt)}`
      }
      trailing={
        isExpected ? action : <Badge {...BADGES_BY_STATUS[guest.status]} />
      }
      {...rowProps}
    />
  );
}
