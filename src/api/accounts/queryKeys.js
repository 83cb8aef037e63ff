import { ALL_QUERIES_KEY } from '../client/requestHooks';
import { MEMBER_AFFECTED_KEYS } from './deskMembers';

export const MEMBER_EVENTS = {
  'member:changed': () => MEMBER_AFFECTED_KEYS,
  // The tax percent and the time zone affect most responses.
  'center:changed': () => [ALL_QUERIES_KEY],
};
