/** @import { Mutation, PagedQuery } from '../client/requestHooks' */
/** @import { BlockedMemberPage } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { BLOCKED_MEMBERS_KEY } from './queryKeys';

/** @returns {PagedQuery<BlockedMemberPage>} */
export function useBlockedMembers() {
  return usePagedQuery({
    queryKey: BLOCKED_MEMBERS_KEY,
    request: { url: '/blocks' },
  });
}

/** @returns {Mutation<void, string>} */
export function useBlockMember() {
  return useApiMutation('block:changed', memberId => ({
    method: 'PUT',
    url: `/blocks/${memberId}`,
  }));
}

/** @returns {Mutation<void, string>} */
export function useUnblockMember() {
  return useApiMutation('block:changed', memberId => ({
    method: 'DELETE',
    url: `/blocks/${memberId}`,
  }));
}
