import { DESK_SUMMARY_KEY } from './deskSummary';
import { HOME_KEY } from './home';
import { useApiMutation, useApiQuery, usePagedQuery } from './requestHooks';

/** @import { Mutation, PagedQuery, Query } from './requestHooks' */
/** @import { PhoneMessagePage, PhoneMessageRequest, PhoneMessageResponse } from './schema' */

const PHONE_MESSAGES_KEY = ['phone-messages'];
export const PHONE_MESSAGE_AFFECTED_KEYS = [
  PHONE_MESSAGES_KEY,
  HOME_KEY,
  DESK_SUMMARY_KEY,
];

/** @returns {PagedQuery<PhoneMessagePage>} */
export function usePhoneMessages() {
  return usePagedQuery({
    queryKey: [...PHONE_MESSAGES_KEY, 'inbox'],
    request: { url: '/phone-messages' },
  });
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
  return useApiMutation({
    buildRequest: messageId => ({
      method: 'POST',
      url: `/phone-messages/${messageId}/read`,
    }),
    invalidatedKeys: PHONE_MESSAGE_AFFECTED_KEYS,
  });
}

/** @returns {Mutation<PhoneMessageResponse, PhoneMessageRequest>} */
export function useLogCall() {
  return useApiMutation({
    buildRequest: data => ({
      method: 'POST',
      url: '/desk/phone-messages',
      data,
    }),
    invalidatedKeys: PHONE_MESSAGE_AFFECTED_KEYS,
  });
}
