/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CallContext, CallInstructionsRequest, CallInstructionsResponse } from '../schema' */
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';

export const CALL_INSTRUCTIONS_KEY = ['call-instructions'];

/** @returns {Query<CallInstructionsResponse>} */
export function useCallInstructions() {
  return useApiQuery({
    queryKey: [...CALL_INSTRUCTIONS_KEY, 'own'],
    request: { url: '/call-instructions' },
  });
}

/** @returns {Mutation<CallInstructionsResponse, CallInstructionsRequest>} */
export function useSetCallInstructions() {
  return useApiMutation({
    buildRequest: data => ({ method: 'PUT', url: '/call-instructions', data }),
    invalidatedKeys: [CALL_INSTRUCTIONS_KEY],
  });
}

/** @returns {Mutation<void, void>} */
export function useDeleteCallInstructions() {
  return useApiMutation({
    buildRequest: () => ({ method: 'DELETE', url: '/call-instructions' }),
    invalidatedKeys: [CALL_INSTRUCTIONS_KEY],
  });
}

/** @returns {Query<CallContext>} */
export function useCallContext(memberId) {
  return useApiQuery({
    queryKey: [...CALL_INSTRUCTIONS_KEY, memberId],
    request: { url: `/desk/members/${memberId}/call-context` },
    ...TRANSIENT_QUERY,
  });
}
