/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { PlanPage, PlanRequest, PlanResponse } from '../schema' */
import { useApiMutation, useApiQuery } from '../client/requestHooks';

export const PLANS_KEY = ['plans'];

/** @returns {Query<PlanPage>} */
export function usePlans() {
  return useApiQuery({ queryKey: PLANS_KEY, request: { url: '/desk/plans' } });
}

/**
 * Creates a plan if there is no `planId`.
 * @returns {Mutation<PlanResponse, PlanRequest>}
 */
export function useSavePlan(planId) {
  return useApiMutation({
    buildRequest: data =>
      planId
        ? { method: 'PUT', url: `/desk/plans/${planId}`, data }
        : { method: 'POST', url: '/desk/plans', data },
    invalidatedKeys: [PLANS_KEY],
  });
}
