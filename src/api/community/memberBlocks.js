/** @import { Mutation, PagedQuery } from '../client/requestHooks' */
/** @import { BlockedMemberPage } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { PUBLIC_PROFILES_KEY } from './directory';

const BLOCKS_KEY = ['blocks'];
export const BLOCK_AFFECTED_KEYS = [BLOCKS_KEY, PUBLIC_PROFILES_KEY];

/** @returns {PagedQuery<BlockedMemberPage>} */
export function useBlockedMembers() {
  return usePagedQuery({ queryKey: BLOCKS_KEY, request: { url: '/blocks' } });
}

/** @returns {Mutation<void, string>} */
export function useBlockMember() {
  return useApiMutation({
    buildRequest: memberId => ({ method: 'PUT', url: `/blocks/${memberId}` }),
    invalidatedKeys: BLOCK_AFFECTED_KEYS,
  });
}

/** @returns {Mutation<void, string>} */
export function useUnblockMember() {
  return useApiMutation({
    buildRequest: memberId => ({
      method: 'DELETE',
      url: `/blocks/${memberId}`,
    }),
    invalidatedKeys: BLOCK_AFFECTED_KEYS,
  });
}
