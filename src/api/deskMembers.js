import {
  buildSearchOptions,
  useApiMutation,
  usePagedQuery,
} from './requestHooks';

/** @import { Mutation, PagedQuery } from './requestHooks' */
/** @import { DeskMemberPage, InvitationRequest, ProfileResponse } from './schema' */

export const DESK_MEMBERS_KEY = ['desk-members'];

/** @returns {PagedQuery<DeskMemberPage>} */
export function useDeskMembers(searchText) {
  return usePagedQuery({
    queryKey: [...DESK_MEMBERS_KEY, 'list', searchText],
    request: { url: '/desk/members', params: { query: searchText } },
    ...buildSearchOptions(searchText),
  });
}

/** @returns {Mutation<ProfileResponse, InvitationRequest>} */
export function useInviteMember() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/desk/members', data }),
    invalidatedKeys: [DESK_MEMBERS_KEY],
  });
}
