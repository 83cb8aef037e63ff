import { useToday } from '../../../hooks/useCenterTime';
import { formatDate } from '../../../lib/dates';
import Badge from '../../ui/Badge';

/** Renders nothing for a current member who is not staff. */
export default function AccountBadge({ member }) {
  const today = useToday();
  if (!member.active) return <Badge label="Inactive" tone="neutral" />;
  if (member.lastDay && member.lastDay < today)
    return (
      <Badge label={`Left ${formatDate(member.lastDay)}`} tone="neutral" />
    );
  return member.role === 'staff' && <Badge label="Staff" tone="primary" />;
}
