/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { LastForwardAddress, MailActionRequest, MailNoticePage, MailNoticeResponse } from '../schema' */
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { MAIL_NOTICES_KEY } from './queryKeys';

export const MAIL_NOTICES_QUERY = {
  queryKey: [...MAIL_NOTICES_KEY, 'inbox'],
  request: { url: '/mail-notices' },
  meta: { isEssential: true },
};

/** @returns {PagedQuery<MailNoticePage>} */
export function useMailNotices() {
  return usePagedQuery(MAIL_NOTICES_QUERY);
}

/** @returns {Query<MailNoticeResponse>} */
export function useMailNotice(noticeId) {
  return useApiQuery({
    queryKey: [...MAIL_NOTICES_KEY, noticeId],
    request: { url: `/mail-notices/${noticeId}` },
  });
}

/** @returns {Query<LastForwardAddress>} */
export function useLastForwardAddress() {
  return useApiQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'last-forward-address'],
    request: { url: '/mail-notices/last-forward-address' },
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<MailNoticeResponse, string>} */
export function useMarkMailNoticeRead() {
  return useApiMutation('mail-notice:changed', noticeId => ({
    method: 'POST',
    url: `/mail-notices/${noticeId}/read`,
  }));
}

/** @returns {Mutation<MailNoticeResponse, MailActionRequest>} */
export function useCreateMailRequest(noticeId) {
  return useApiMutation('mail-notice:changed', data => ({
    method: 'POST',
    url: `/mail-notices/${noticeId}/request`,
    data,
  }));
}

/** @returns {Mutation<MailNoticeResponse, void>} */
export function useWithdrawMailRequest(noticeId) {
  return useApiMutation('mail-notice:changed', () => ({
    method: 'DELETE',
    url: `/mail-notices/${noticeId}/request`,
  }));
}
