/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CenterChoices, CenterResponse, CenterUpdate } from '../schema' */
import { buildUploadRequest } from '../client/files';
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

/**
 * Takes a picked image, or null to remove the logo.
 * @returns {Mutation<CenterResponse, object | null>}
 */
export function useSetCenterLogo() {
  const url = '/desk/center/logo';
  return useApiMutation('center:changed', logo =>
    logo ? buildUploadRequest('PUT', url, logo) : { method: 'DELETE', url },
  );
}
