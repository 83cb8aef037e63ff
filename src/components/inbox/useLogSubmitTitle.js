import { useWatch } from 'react-hook-form';
import { useNotifyTitle } from '../accounts/members/useNotifyTitle';
import { useIsNotifiable } from './useIsNotifiable';

/** An edit of `savedItem` notifies only if it changes the member. */
export function useLogSubmitTitle(form, savedItem) {
  const notifyTitle = useNotifyTitle(form);
  const member = useWatch({ control: form.control, name: 'member' });
  const isNotifiable = useIsNotifiable(member?.id);
  if (savedItem && member.id === savedItem.memberId) return 'Save changes';
  return member && !isNotifiable ? 'Save' : notifyTitle;
}
