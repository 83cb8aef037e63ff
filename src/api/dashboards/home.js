/** @import { Query } from '../client/requestHooks' */
/** @import { CenterResponse, HomeResponse, ProfileResponse } from '../schema' */
import { useApiQuery } from '../client/requestHooks';
import { HOME_KEY } from './queryKeys';

// The navigator keeps this query mounted, and the socket listener refreshes it on connecting.
const HOME_QUERY = {
  queryKey: HOME_KEY,
  request: { url: '/home' },
  refetchOnMount: false,
  meta: { isEssential: true },
};

/** @returns {Query<HomeResponse>} */
export function useHome() {
  return useApiQuery(HOME_QUERY);
}

/**
 * Always defined in a signed-in screen, because the navigator waits for this query.
 * @returns {CenterResponse}
 */
export function useCenter() {
  return useApiQuery({ ...HOME_QUERY, select: home => home.center }).data;
}

/** @returns {ProfileResponse} */
export function useCurrentMember() {
  return useApiQuery({ ...HOME_QUERY, select: home => home.member }).data;
}

/** @param {Partial<HomeResponse>} changes */
export function updateCachedHome(queryClient, changes) {
  queryClient.setQueryData(HOME_KEY, home => home && { ...home, ...changes });
}
