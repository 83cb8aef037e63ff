import { MEMBER_AFFECTED_KEYS } from '../../api/deskMembers';
import { ALL_QUERIES_KEY } from '../../api/requestHooks';

export const MEMBER_EVENTS = {
  'member:changed': () => MEMBER_AFFECTED_KEYS,
  // The tax percent and the time zone affect most responses.
  'center:changed': () => [ALL_QUERIES_KEY],
};
