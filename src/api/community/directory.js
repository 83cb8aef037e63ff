/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { DirectoryPage, PublicProfileResponse } from '../schema' */
import {
  buildSearchOptions,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { DIRECTORY_KEY, PROFILES_KEY } from './queryKeys';

export function buildDirectoryQuery(searchText) {
  return {
    queryKey: [...DIRECTORY_KEY, 'list', searchText],
    request: { url: '/members', params: { query: searchText } },
    meta: { isEssential: true },
    ...buildSearchOptions(searchText),
  };
}

/** @returns {PagedQuery<DirectoryPage>} */
export function useDirectory(searchText) {
  return usePagedQuery(buildDirectoryQuery(searchText));
}

/** @returns {Query<PublicProfileResponse>} */
export function usePublicProfile(memberId) {
  return useApiQuery({
    queryKey: [...PROFILES_KEY, memberId],
    request: { url: `/members/${memberId}` },
  });
}
