import { HOME_KEY } from '../../api/home';
import { PLANS_KEY } from '../../api/plans';
import { USAGE_KEY } from '../../api/usage';

export const USAGE_EVENTS = {
  'usage:changed': () => [USAGE_KEY, HOME_KEY],
  'plan:changed': () => [PLANS_KEY, USAGE_KEY, HOME_KEY],
};
