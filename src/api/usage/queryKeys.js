import { HOME_KEY } from '../dashboards/home';
import { PLANS_KEY } from './deskPlans';
import { USAGE_KEY } from './usage';

export const USAGE_EVENTS = {
  'usage:changed': () => [USAGE_KEY, HOME_KEY],
  'plan:changed': () => [PLANS_KEY, USAGE_KEY, HOME_KEY],
};
