/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { DirectoryPage, PublicProfileResponse } from '../schema' */
import {
  buildSearchOptions,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { DIRECTORY_KEY, PROFILES_KEY } from './queryKeys';

export function buildDirectoryQuery(searchText, skill) {
  return {
    queryKey: [...DIRECTORY_KEY, 'list', searchText, { skill }],
    request: { url: '/members', params: { query: searchText, skill } },
    meta: { isEssential: true },
    ...buildSearchOptions(searchText || skill),
  };
}

/** @returns {PagedQuery<DirectoryPage>} */
export function useDirectory(searchText, skill) {
  return usePagedQuery(buildDirectoryQuery(searchText, skill));
}

/** @returns {Query<PublicProfileResponse>} */
export function usePublicProfile(memberId) {
  return useApiQuery({
    queryKey: [...PROFILES_KEY, memberId],
    request: { url: `/members/${memberId}` },
  });
}
