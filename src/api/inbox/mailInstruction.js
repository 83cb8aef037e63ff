/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { MailInstructionRequest, MailInstructionResponse } from '../schema' */
import { useApiMutation, useApiQuery } from '../client/requestHooks';
import { MAIL_NOTICES_KEY } from './queryKeys';

/** @returns {Query<MailInstructionResponse>} */
export function useMailInstruction() {
  return useApiQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'instruction'],
    request: { url: '/mail-instruction' },
  });
}

/** @returns {Mutation<MailInstructionResponse, MailInstructionRequest>} */
export function useSetMailInstruction() {
  return useApiMutation('mail-notice:changed', data => ({
    method: 'PUT',
    url: '/mail-instruction',
    data,
  }));
}
