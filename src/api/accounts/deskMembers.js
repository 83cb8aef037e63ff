/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { DeskMemberOverview, DeskMemberPage, DeskMemberResponse, InvitationRequest, MemberUpdate, ProfileResponse } from '../schema' */
import {
  buildSearchOptions,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { DESK_SUMMARY_KEY } from '../dashboards/deskSummary';
import { HOME_KEY } from '../dashboards/home';

export const DESK_MEMBERS_KEY = ['desk-members'];
// Under the Desk summary, because the same invoice, booking, call and mail events outdate both.
const OVERVIEW_KEY = [...DESK_SUMMARY_KEY, 'member'];
export const MEMBER_AFFECTED_KEYS = [DESK_MEMBERS_KEY, OVERVIEW_KEY, HOME_KEY];

/**
 * @param {string} searchText
 * @param {'active' | 'inactive' | 'staff' | 'all'} group
 * @returns {PagedQuery<DeskMemberPage>}
 */
export function useDeskMembers(searchText, group = 'active') {
  return usePagedQuery({
    queryKey: [...DESK_MEMBERS_KEY, group, searchText],
    request: { url: '/desk/members', params: { group, query: searchText } },
    ...buildSearchOptions(searchText),
  });
}

/**
 * Refetches each time `isFocused` becomes true.
 * @returns {Query<DeskMemberOverview>}
 */
export function useMemberOverview(memberId, isFocused) {
  return useApiQuery({
    queryKey: [...OVERVIEW_KEY, memberId],
    request: { url: `/desk/members/${memberId}` },
    staleTime: 0,
    subscribed: isFocused,
  });
}

/** @returns {Mutation<ProfileResponse, InvitationRequest>} */
export function useInviteMember() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/desk/members', data }),
    invalidatedKeys: [DESK_MEMBERS_KEY],
  });
}

/** @returns {Mutation<DeskMemberResponse, MemberUpdate>} */
export function useUpdateMember(memberId) {
  return useApiMutation({
    buildRequest: data => ({
      method: 'PATCH',
      url: `/desk/members/${memberId}`,
      data,
    }),
    invalidatedKeys: MEMBER_AFFECTED_KEYS,
  });
}

/** @returns {Mutation<void, void>} */
export function useResendInvitation(memberId) {
  return useApiMutation({
    buildRequest: () => ({
      method: 'POST',
      url: `/desk/members/${memberId}/invitation`,
    }),
  });
}

/** @returns {Mutation<void, void>} */
export function useClearSignInLock(memberId) {
  return useApiMutation({
    buildRequest: () => ({
      method: 'DELETE',
      url: `/desk/members/${memberId}/sign-in-lock`,
    }),
    invalidatedKeys: [OVERVIEW_KEY],
  });
}
