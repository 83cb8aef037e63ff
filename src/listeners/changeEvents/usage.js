import { HOME_KEY } from '../../api/home';
import { USAGE_KEY } from '../../api/usage';

export const USAGE_EVENTS = {
  'usage:changed': () => [USAGE_KEY, HOME_KEY],
};
