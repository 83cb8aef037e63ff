import { useSignOutReason } from '../../api/auth/sessions';
import Callout from '../ui/Callout';

const MESSAGES_BY_REASON = {
  member_request: 'You chose “Sign out everywhere”.',
  staff_request:
    'Reception signed you out on every phone. You can sign in again.',
  email_changed: 'Your e-mail address was changed. Sign in with the new one.',
  deactivated: 'Your account was deactivated. Ask reception about it.',
  account_deleted: 'Your account was deleted.',
};
const DEFAULT_MESSAGE = 'Sign in again. A sign-in lasts up to 90 days.';

/** Says why the server ended the session of `token`. */
export default function SignOutCallout({ token }) {
  const { data, isLoading } = useSignOutReason(token);
  if (isLoading) return null;
  return (
    <Callout
      tone="info"
      title="You were signed out"
      message={MESSAGES_BY_REASON[data?.reason] ?? DEFAULT_MESSAGE}
    />
  );
}
