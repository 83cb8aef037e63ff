/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { DirectoryPage, PublicProfileResponse } from '../schema' */
import {
  buildSearchOptions,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';

export const DIRECTORY_KEY = ['directory'];
export const PUBLIC_PROFILES_KEY = [...DIRECTORY_KEY, 'profiles'];

/** @returns {PagedQuery<DirectoryPage>} */
export function useDirectory(searchText) {
  return usePagedQuery({
    queryKey: [...DIRECTORY_KEY, 'list', searchText],
    request: { url: '/members', params: { query: searchText } },
    ...buildSearchOptions(searchText),
  });
}

/** @returns {Query<PublicProfileResponse>} */
export function usePublicProfile(memberId) {
  return useApiQuery({
    queryKey: [...PUBLIC_PROFILES_KEY, memberId],
    request: { url: `/members/${memberId}` },
  });
}
