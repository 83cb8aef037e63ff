import { useClearSignInLock } from '../../../api/accounts/deskMembers';
import { getFirstName } from '../../../lib/text';
import Button from '../../ui/Button';
import Callout from '../../ui/Callout';
import { showErrorToast, showSuccessToast } from '../../ui/Toast';

export default function SignInLockCallout({ member }) {
  const clearLock = useClearSignInLock(member.id);

  function unlockSignIn() {
    clearLock.mutate(undefined, {
      onSuccess: () =>
        showSuccessToast(`${getFirstName(member.name)} can ask for a new code`),
      onError: showErrorToast,
    });
  }

  return (
    <Callout
      tone="warning"
      title="Sign-in is locked"
      message="This address asked for too many codes, or entered too many wrong ones."
    >
      <Button
        title="Unlock sign-in"
        variant="outline"
        compact
        loading={clearLock.isPending}
        requiresConnection
        onPress={unlockSignIn}
      />
    </Callout>
  );
}
