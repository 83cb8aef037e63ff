/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { PhoneMessagePage, PhoneMessageResponse, ReplyRequest } from '../schema' */
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { PHONE_MESSAGES_KEY } from './queryKeys';

export const PHONE_MESSAGES_QUERY = {
  queryKey: [...PHONE_MESSAGES_KEY, 'inbox'],
  request: { url: '/phone-messages' },
  meta: { isEssential: true },
};

/** @returns {PagedQuery<PhoneMessagePage>} */
export function usePhoneMessages() {
  return usePagedQuery(PHONE_MESSAGES_QUERY);
}

/** @returns {Query<PhoneMessageResponse>} */
export function usePhoneMessage(messageId) {
  return useApiQuery({
    queryKey: [...PHONE_MESSAGES_KEY, messageId],
    request: { url: `/phone-messages/${messageId}` },
  });
}

/** @returns {Mutation<PhoneMessageResponse, string>} */
export function useMarkPhoneMessageRead() {
  return useApiMutation('phone-message:changed', messageId => ({
    method: 'POST',
    url: `/phone-messages/${messageId}/read`,
  }));
}

/** @returns {Mutation<PhoneMessageResponse, ReplyRequest>} */
export function useSendReply(messageId) {
  return useApiMutation('phone-message:changed', data => ({
    method: 'PUT',
    url: `/phone-messages/${messageId}/reply`,
    data,
  }));
}
