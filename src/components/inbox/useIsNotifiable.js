import { useDeskMember } from '../../api/accounts/deskMembers';

/** Returns whether calls and mail send the member a notification, or undefined while that is unknown. */
export function useIsNotifiable(memberId) {
  const member = useDeskMember(memberId).data;
  return member && member.active && member.notificationsEnabled;
}
