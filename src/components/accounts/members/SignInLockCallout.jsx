import { useClearSignInLock } from '../../../api/accounts/deskMembers';
import { getFirstName } from '../../../lib/text';
import Callout from '../../ui/Callout';
import MutationButton from '../../ui/MutationButton';

export default function SignInLockCallout({ member }) {
  const clearLock = useClearSignInLock(member.id);

  return (
    <Callout
      tone="warning"
      title="Sign-in is locked"
      message="This address asked for too many codes, or entered too many wrong ones."
    >
      <MutationButton
        title="Unlock sign-in"
        variant="outline"
        compact
        mutation={clearLock}
        successMessage={`${getFirstName(member.name)} can ask for a new code`}
      />
    </Callout>
  );
}
