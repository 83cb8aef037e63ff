import { useBlockMember } from '../../api/community/memberBlocks';
import { getFirstName } from '../../lib/text';
import MutationDialog from '../ui/MutationDialog';

export default function BlockMemberDialog({ member, onClose }) {
  const blockMember = useBlockMember();

  return (
    <MutationDialog
      title={`Block ${member.name}?`}
      message="Neither of you can message the other until you unblock them. They won't be notified."
      mutation={blockMember}
      variables={member.id}
      confirmTitle="Block member"
      successMessage={`${getFirstName(member.name)} blocked`}
      closeTitle="Cancel"
      onClose={onClose}
    />
  );
}
