import Badge from '../ui/Badge';

const BADGES_BY_STATUS = {
  arrived: { label: 'Arrived', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expected: { label: 'No-show', tone: 'warning' },
};

/** For a guest who can no longer be cancelled or checked in. */
export default function GuestStatusBadge({ guest }) {
  return <Badge {...BADGES_BY_STATUS[guest.status]} />;
}
