/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CenterChoices, CenterResponse, CenterUpdate } from '../schema' */
import { useApiMutation, useApiQuery } from '../client/requestHooks';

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
  return useApiMutation('center:changed', data => ({
    method: 'PATCH',
    url: '/desk/center',
    data,
  }));
}
