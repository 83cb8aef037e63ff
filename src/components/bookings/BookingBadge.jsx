import Badge from '../ui/Badge';

const BADGES_BY_PHASE = {
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  running: { label: 'Now', tone: 'success' },
};

export default function BookingBadge({ phase }) {
  const badge = BADGES_BY_PHASE[phase];
  return badge ? <Badge {...badge} /> : null;
}
