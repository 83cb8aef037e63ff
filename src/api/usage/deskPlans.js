/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { PlanPage, PlanRequest, PlanResponse } from '../schema' */
import {
  useApiMutation,
  useApiQuery,
  useListItem,
} from '../client/requestHooks';
import { PLANS_KEY } from './queryKeys';

const PLANS_QUERY = { queryKey: PLANS_KEY, request: { url: '/desk/plans' } };

/** @returns {Query<PlanPage>} */
export function usePlans() {
  return useApiQuery(PLANS_QUERY);
}

/** @returns {Query<PlanResponse>} */
export function usePlan(planId) {
  return useListItem(PLANS_QUERY, planId);
}

/**
 * Creates a plan if there is no `planId`.
 * @returns {Mutation<PlanResponse, PlanRequest>}
 */
export function useSavePlan(planId) {
  return useApiMutation('plan:changed', data =>
    planId
      ? { method: 'PUT', url: `/desk/plans/${planId}`, data }
      : { method: 'POST', url: '/desk/plans', data },
  );
}
