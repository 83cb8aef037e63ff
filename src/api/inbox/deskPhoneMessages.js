/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { CallContext, DeskPhoneMessage, DeskPhoneMessagePage, PhoneMessageRequest, PhoneMessageResponse } from '../schema' */
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { CALL_INSTRUCTIONS_KEY, PHONE_MESSAGES_KEY } from './queryKeys';

/** @returns {PagedQuery<DeskPhoneMessagePage>} */
export function useDeskPhoneMessages({ status, memberId }) {
  const params = { status, memberId };
  return usePagedQuery({
    queryKey: [...PHONE_MESSAGES_KEY, 'desk', params],
    request: { url: '/desk/phone-messages', params },
  });
}

/** @returns {Query<DeskPhoneMessage>} */
export function useDeskPhoneMessage(messageId) {
  return useApiQuery({
    queryKey: [...PHONE_MESSAGES_KEY, 'desk', messageId],
    request: { url: `/desk/phone-messages/${messageId}` },
  });
}

/** @returns {Mutation<PhoneMessageResponse, PhoneMessageRequest>} */
export function useLogPhoneMessage() {
  return useApiMutation('phone-message:changed', data => ({
    method: 'POST',
    url: '/desk/phone-messages',
    data,
  }));
}

/** @returns {Mutation<PhoneMessageResponse, PhoneMessageRequest>} */
export function useUpdatePhoneMessage(messageId) {
  return useApiMutation('phone-message:changed', data => ({
    method: 'PUT',
    url: `/desk/phone-messages/${messageId}`,
    data,
  }));
}

/** @returns {Mutation<void, string>} */
export function useDeletePhoneMessage() {
  return useApiMutation('phone-message:changed', messageId => ({
    method: 'DELETE',
    url: `/desk/phone-messages/${messageId}`,
  }));
}

/** @returns {Mutation<PhoneMessageResponse, { messageId: string, replyText: string }>} */
export function useMarkReplyDone() {
  return useApiMutation('phone-message:changed', reply => ({
    method: 'POST',
    url: `/desk/phone-messages/${reply.messageId}/reply/done`,
    data: { text: reply.replyText },
  }));
}

/** @returns {Mutation<PhoneMessageResponse, string>} */
export function useReopenReply() {
  return useApiMutation('phone-message:changed', messageId => ({
    method: 'POST',
    url: `/desk/phone-messages/${messageId}/reply/reopen`,
  }));
}

/**
 * Disabled without a `memberId`.
 * @returns {Query<CallContext>}
 */
export function useCallContext(memberId) {
  return useApiQuery({
    queryKey: [...CALL_INSTRUCTIONS_KEY, memberId],
    request: { url: `/desk/members/${memberId}/call-context` },
    enabled: Boolean(memberId),
    ...TRANSIENT_QUERY,
  });
}
