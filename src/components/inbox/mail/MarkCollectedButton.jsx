import { useMarkMailCollected } from '../../../api/inbox/deskMailNotices';
import MutationButton from '../../ui/MutationButton';

export default function MarkCollectedButton({ notice, ...buttonProps }) {
  const markCollected = useMarkMailCollected();
  return (
    <MutationButton
      title="Mark collected"
      aria-label={`Mark collected: ${notice.member.name}`}
      mutation={markCollected}
      variables={notice.id}
      successMessage="Marked as collected"
      {...buttonProps}
    />
  );
}
