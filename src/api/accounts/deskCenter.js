import { HOME_KEY } from './home';
import { useApiMutation, useApiQuery } from './requestHooks';

/** @import { Mutation, Query } from './requestHooks' */
/** @import { CenterResponse, CenterChoices, CenterUpdate } from './schema' */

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
