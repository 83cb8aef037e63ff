import Badge from '../../ui/Badge';
import RowActions from '../../ui/RowActions';
import { describeRequest } from './mailLabels';

const STATUS_BADGES = {
  waiting: { label: 'Waiting', tone: 'warning' },
  collected: { label: 'Collected', tone: 'success' },
  forwarded: { label: 'Forwarded', tone: 'success' },
  discarded: { label: 'Discarded', tone: 'neutral' },
};

export function MailStatusBadge({ notice }) {
  return <Badge {...STATUS_BADGES[notice.status]} />;
}

/** The notice's flag, open request and completed scan. Renders nothing if it has none. */
export function MailProgressBadges({ notice }) {
  const { flagged, requestedAction, scannedAt } = notice;
  if (!flagged && !requestedAction && !scannedAt) return null;
  return (
    <RowActions>
      {flagged && <Badge label="Unread over 4 hours" tone="error" />}
      {requestedAction && (
        <Badge label={describeRequest(notice)} tone="primary" />
      )}
      {scannedAt && <Badge label="Scanned" tone="info" />}
    </RowActions>
  );
}
