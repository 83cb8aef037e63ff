import { useBlockMember } from '../../api/blocks';
import { getFirstName } from '../../lib/text';
import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';

export default function BlockDialog({ member, onClose }) {
  const blockMember = useBlockMember();

  function handleSuccess() {
    showSuccessToast(`${getFirstName(member.name)} blocked`);
    onClose();
  }

  return (
    <ConfirmDialog
      title={`Block ${member.name}?`}
      message="Neither of you can message the other until you unblock them. They won't be notified."
      error={blockMember.error}
      confirmButton={{
        title: 'Block member',
        loading: blockMember.isPending,
        requiresConnection: true,
        onPress: () =>
          blockMember.mutate(member.id, { onSuccess: handleSuccess }),
      }}
      dismissTitle="Cancel"
      onDismiss={onClose}
    />
  );
}
