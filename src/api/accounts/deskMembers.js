/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { DeskMemberOverview, DeskMemberPage, DeskMemberResponse, InvitationRequest, MemberUpdate, ProfileResponse } from '../schema' */
import { useQueryClient } from '@tanstack/react-query';
import {
  buildSearchOptions,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { DESK_MEMBERS_KEY, DESK_MEMBER_KEY } from './queryKeys';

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
 * Disabled without a `memberId`.
 * @returns {Query<DeskMemberOverview>}
 */
export function useDeskMember(memberId) {
  return useApiQuery({
    queryKey: [...DESK_MEMBER_KEY, memberId],
    request: { url: `/desk/members/${memberId}` },
    enabled: Boolean(memberId),
    // No event announces a sign-in or a lockout.
    staleTime: 0,
  });
}

/** @returns {Mutation<ProfileResponse, InvitationRequest>} */
export function useInviteMember() {
  return useApiMutation('member:changed', data => ({
    method: 'POST',
    url: '/desk/members',
    data,
  }));
}

/** @returns {Mutation<DeskMemberResponse, MemberUpdate>} */
export function useUpdateMember(memberId) {
  const queryClient = useQueryClient();
  return useApiMutation(
    'member:changed',
    data => ({
      method: 'PATCH',
      url: `/desk/members/${memberId}`,
      data,
    }),
    {
      onSuccess: member =>
        queryClient.setQueryData(
          [...DESK_MEMBER_KEY, memberId],
          overview => overview && { ...overview, ...member },
        ),
    },
  );
}

/** @returns {Mutation<void, void>} */
export function useResendInvitation(memberId) {
  return useApiMutation(null, () => ({
    method: 'POST',
    url: `/desk/members/${memberId}/invitation`,
  }));
}

/** @returns {Mutation<void, void>} */
export function useClearSignInLock(memberId) {
  return useApiMutation('member:changed', () => ({
    method: 'DELETE',
    url: `/desk/members/${memberId}/sign-in-lock`,
  }));
}

/** @returns {Mutation<void, void>} */
export function useRevokeMemberSessions(memberId) {
  return useApiMutation(null, () => ({
    method: 'DELETE',
    url: `/desk/members/${memberId}/sessions`,
  }));
}
