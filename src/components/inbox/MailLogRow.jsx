import { useMarkMailCollected } from '../../api/mailNotices';
import { formatTime } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import ListRow from '../ui/ListRow';
import RowActions from '../ui/RowActions';
import { showErrorToast, showSuccessToast } from '../ui/Toast';
import { MAIL_STATUS_BADGES, MAIL_TYPES } from './mailLabels';

export default function MailLogRow({ notice }) {
  const markCollected = useMarkMailCollected();

  // A promise, because the row can leave the list before the response arrives.
  function collectMail() {
    markCollected
      .mutateAsync(notice.id)
      .then(() => showSuccessToast('Marked as collected'), showErrorToast);
  }

  return (
    <ListRow
      leading={<Avatar member={notice.member} />}
      title={notice.member.name}
      subtitle={joinDetails(
        MAIL_TYPES[notice.type].label,
        notice.sender,
        formatTime(notice.receivedAt),
      )}
      trailing={
        notice.status !== 'waiting' && (
          <Badge {...MAIL_STATUS_BADGES[notice.status]} />
        )
      }
    >
      {notice.status === 'waiting' && (
        <RowActions>
          <Button
            title="Mark collected"
            aria-label={`Mark collected: ${notice.member.name}`}
            variant="tonal"
            compact
            requiresConnection
            // FlashList reuses a row, with its state, for another notice.
            loading={
              markCollected.isPending && markCollected.variables === notice.id
            }
            onPress={collectMail}
          />
        </RowActions>
      )}
    </ListRow>
  );
}
