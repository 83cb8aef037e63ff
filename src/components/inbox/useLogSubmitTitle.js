import { useWatch } from 'react-hook-form';
import { useNotifyTitle } from '../accounts/members/useNotifyTitle';

/** An edit of `savedItem` notifies only if it changes the member. */
export function useLogSubmitTitle(form, savedItem) {
  const notifyTitle = useNotifyTitle(form);
  const member = useWatch({ control: form.control, name: 'member' });
  return savedItem && member.id === savedItem.memberId
    ? 'Save changes'
    : notifyTitle;
}
