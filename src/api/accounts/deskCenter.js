/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CenterChoices, CenterResponse, CenterUpdate } from '../schema' */
import { useApiMutation, useApiQuery } from '../client/requestHooks';
import { HOME_KEY } from '../dashboards/home';

/** @returns {Query<CenterChoices>} */
export function useCenterChoices() {
  return useApiQuery({
    queryKey: ['center-choices'],
    request: { url: '/desk/center/choices' },
    // The first invoice fixes the currency.
    staleTime: 0,
  });
}

/** @returns {Mutation<CenterResponse, CenterUpdate>} */
export function useUpdateCenter() {
  return useApiMutation({
    buildRequest: data => ({ method: 'PATCH', url: '/desk/center', data }),
    invalidatedKeys: [HOME_KEY],
  });
}
