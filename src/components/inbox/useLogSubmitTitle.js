import { useWatch } from 'react-hook-form';
import { useNotifyTitle } from '../accounts/members/useNotifyTitle';

/** An edit of `savedNotice` notifies only if it changes the member. */
export function useLogSubmitTitle(form, savedNotice) {
  const notifyTitle = useNotifyTitle(form);
  const member = useWatch({ control: form.control, name: 'member' });
  return savedNotice && member.id === savedNotice.memberId
    ? 'Save changes'
    : notifyTitle;
}
