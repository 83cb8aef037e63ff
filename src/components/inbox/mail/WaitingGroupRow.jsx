import {
  useCollectMailBatch,
  useReopenMailBatch,
} from '../../../api/inbox/deskMailNotices';
import { formatCount } from '../../../lib/text';
import MemberRow from '../../ui/MemberRow';
import MutationButton from '../../ui/MutationButton';

export default function WaitingGroupRow({ group, disabled }) {
  const noticeIds = group.notices.map(notice => notice.id);
  return (
    <MemberRow
      member={group}
      leading={null}
      trailing={
        <CollectBatchButton
          // Other items are another write, with its own Idempotency-Key.
          key={noticeIds.join()}
          member={group}
          noticeIds={noticeIds}
          disabled={disabled}
        />
      }
    />
  );
}

function CollectBatchButton({ member, noticeIds, disabled }) {
  const collectBatch = useCollectMailBatch();
  const reopenBatch = useReopenMailBatch();
  const batch = { recipientId: member.id, noticeIds };
  const title =
    noticeIds.length === 1
      ? 'Mark collected'
      : `Mark ${noticeIds.length} collected`;
  return (
    <MutationButton
      title={title}
      aria-label={`${title}: ${member.name}`}
      variant="tonal"
      compact
      disabled={disabled}
      loading={collectBatch.isPending}
      mutation={collectBatch}
      variables={batch}
      successMessage={`${member.name} collected ${formatCount(noticeIds.length, 'item')}`}
      undo={() => reopenBatch.mutateAsync(batch)}
    />
  );
}
