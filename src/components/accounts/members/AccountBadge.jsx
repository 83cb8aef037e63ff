import Badge from '../../ui/Badge';

/** Renders nothing for an active member who is not staff. */
export default function AccountBadge({ member }) {
  if (!member.active) return <Badge label="Inactive" tone="neutral" />;
  return member.role === 'staff' && <Badge label="Staff" tone="primary" />;
}
