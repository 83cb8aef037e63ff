import { HOME_KEY } from '../dashboards/home';
import { GUEST_AFFECTED_KEYS } from './guests';

export const PROFILE_EVENTS = {
  'guest:changed': () => GUEST_AFFECTED_KEYS,
  'profile:changed': () => [HOME_KEY],
};
