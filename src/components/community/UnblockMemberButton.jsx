import {
  useBlockMember,
  useUnblockMember,
} from '../../api/community/memberBlocks';
import { getFirstName } from '../../lib/text';
import MutationButton from '../ui/MutationButton';

export default function UnblockMemberButton({ member, compact }) {
  const unblockMember = useUnblockMember();
  const blockMember = useBlockMember();

  return (
    <MutationButton
      title="Unblock"
      aria-label={`Unblock ${member.name}`}
      variant="tonal"
      compact={compact}
      mutation={unblockMember}
      variables={member.id}
      successMessage={`${getFirstName(member.name)} unblocked`}
      undo={() => blockMember.mutateAsync(member.id)}
    />
  );
}
