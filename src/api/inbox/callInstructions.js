/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CallInstructionsRequest, CallInstructionsResponse } from '../schema' */
import { useApiMutation, useApiQuery } from '../client/requestHooks';
import { CALL_INSTRUCTIONS_KEY } from './queryKeys';

/** @returns {Query<CallInstructionsResponse>} */
export function useCallInstructions() {
  return useApiQuery({
    queryKey: [...CALL_INSTRUCTIONS_KEY, 'own'],
    request: { url: '/call-instructions' },
  });
}

/** @returns {Mutation<CallInstructionsResponse, CallInstructionsRequest>} */
export function useSetCallInstructions() {
  return useApiMutation('call-instructions:changed', data => ({
    method: 'PUT',
    url: '/call-instructions',
    data,
  }));
}

/** @returns {Mutation<void, void>} */
export function useDeleteCallInstructions() {
  return useApiMutation('call-instructions:changed', () => ({
    method: 'DELETE',
    url: '/call-instructions',
  }));
}
