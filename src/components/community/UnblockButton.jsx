import { useUnblockMember } from '../../api/blocks';
import { getFirstName } from '../../lib/text';
import Button from '../ui/Button';
import { showErrorToast, showSuccessToast } from '../ui/Toast';

export default function UnblockButton({ member, compact }) {
  const unblockMember = useUnblockMember();

  // A promise, because the button can unmount before the response arrives.
  function handlePress() {
    unblockMember
      .mutateAsync(member.id)
      .then(
        () => showSuccessToast(`${getFirstName(member.name)} unblocked`),
        showErrorToast,
      );
  }

  return (
    <Button
      title="Unblock"
      aria-label={`Unblock ${member.name}`}
      variant="tonal"
      compact={compact}
      requiresConnection
      // FlashList reuses a row, with its state, for another member.
      loading={unblockMember.isPending && unblockMember.variables === member.id}
      onPress={handlePress}
    />
  );
}
