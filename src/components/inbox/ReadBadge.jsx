import Badge from '../ui/Badge';

/** Tells staff whether the member has opened a mail notice. */
export default function ReadBadge({ item }) {
  return item.read ? (
    <Badge label="Read" tone="success" />
  ) : (
    <Badge label="Unread" tone="warning" />
  );
}
