/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { DeskPhoneMessage, DeskPhoneMessagePage, PhoneMessagePage, PhoneMessageRequest, PhoneMessageResponse, ReplyRequest } from '../schema' */
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { DESK_SUMMARY_KEY } from '../dashboards/deskSummary';
import { HOME_KEY } from '../dashboards/home';

const PHONE_MESSAGES_KEY = ['phone-messages'];
export const PHONE_MESSAGE_AFFECTED_KEYS = [
  PHONE_MESSAGES_KEY,
  HOME_KEY,
  DESK_SUMMARY_KEY,
];

function usePhoneMessageMutation(buildRequest) {
  return useApiMutation({
    buildRequest,
    invalidatedKeys: PHONE_MESSAGE_AFFECTED_KEYS,
  });
}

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
  return usePhoneMessageMutation(messageId => ({
    method: 'POST',
    url: `/phone-messages/${messageId}/read`,
  }));
}

/** @returns {Mutation<PhoneMessageResponse, ReplyRequest>} */
export function useSendReply(messageId) {
  return usePhoneMessageMutation(data => ({
    method: 'PUT',
    url: `/phone-messages/${messageId}/reply`,
    data,
  }));
}

/** @returns {PagedQuery<DeskPhoneMessagePage>} */
export function useDeskPhoneMessages({ status, memberId }) {
  const params = { status, memberId };
  return usePagedQuery({
    queryKey: [...PHONE_MESSAGES_KEY, 'desk', params],
    request: { url: '/desk/phone-messages', params },
  });
}

/** @returns {Mutation<PhoneMessageResponse, PhoneMessageRequest>} */
export function useLogPhoneMessage() {
  return usePhoneMessageMutation(data => ({
    method: 'POST',
    url: '/desk/phone-messages',
    data,
  }));
}

/** @returns {Mutation<PhoneMessageResponse, PhoneMessageRequest>} */
export function useUpdatePhoneMessage(messageId) {
  return usePhoneMessageMutation(data => ({
    method: 'PUT',
    url: `/desk/phone-messages/${messageId}`,
    data,
  }));
}

/** @returns {Mutation<void, string>} */
export function useDeletePhoneMessage() {
  return usePhoneMessageMutation(messageId => ({
    method: 'DELETE',
    url: `/desk/phone-messages/${messageId}`,
  }));
}

/** @returns {Mutation<PhoneMessageResponse, DeskPhoneMessage>} */
export function useMarkReplyDone() {
  return usePhoneMessageMutation(message => ({
    method: 'POST',
    url: `/desk/phone-messages/${message.id}/reply/done`,
    data: { text: message.replyText },
  }));
}
