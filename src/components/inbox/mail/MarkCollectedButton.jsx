import {
  useMarkMailCollected,
  useUndoMailCollection,
} from '../../../api/inbox/deskMailNotices';
import MutationButton from '../../ui/MutationButton';

export default function MarkCollectedButton({ notice, ...buttonProps }) {
  const markCollected = useMarkMailCollected();
  const undoCollection = useUndoMailCollection();
  return (
    <MutationButton
      title="Mark collected"
      aria-label={`Mark collected: ${notice.member.name}`}
      mutation={markCollected}
      variables={notice.id}
      successMessage="Marked as collected"
      undo={() => undoCollection.mutateAsync(notice.id)}
      {...buttonProps}
    />
  );
}
