import { GUEST_AFFECTED_KEYS } from '../../api/guests';
import { HOME_KEY } from '../../api/home';

export const PROFILE_EVENTS = {
  'guest:changed': () => GUEST_AFFECTED_KEYS,
  'profile:changed': () => [HOME_KEY],
};
