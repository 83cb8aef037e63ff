import { useApiQuery } from './requestHooks';

/** @import { Query } from './requestHooks' */
/** @import { PlanPage } from './schema' */

const PLANS_KEY = ['plans'];

/** @returns {Query<PlanPage>} */
export function usePlans() {
  return useApiQuery({ queryKey: PLANS_KEY, request: { url: '/desk/plans' } });
}
