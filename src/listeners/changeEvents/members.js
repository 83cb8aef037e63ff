import { MEMBER_AFFECTED_KEYS } from '../../api/deskMembers';
import { HOME_KEY } from '../../api/home';

export const MEMBER_EVENTS = {
  'member:changed': () => MEMBER_AFFECTED_KEYS,
  'center:changed': () => [HOME_KEY],
};
