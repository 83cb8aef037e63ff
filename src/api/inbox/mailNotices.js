/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { MailActionRequest, MailNoticePage, MailNoticeResponse } from '../schema' */
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { DESK_SUMMARY_KEY } from '../dashboards/deskSummary';
import { HOME_KEY } from '../dashboards/home';

export const MAIL_NOTICES_KEY = ['mail-notices'];
export const MAIL_NOTICE_AFFECTED_KEYS = [
  MAIL_NOTICES_KEY,
  HOME_KEY,
  DESK_SUMMARY_KEY,
];

export function useMailMutation(buildRequest) {
  return useApiMutation({
    buildRequest,
    invalidatedKeys: MAIL_NOTICE_AFFECTED_KEYS,
  });
}

/** @returns {PagedQuery<MailNoticePage>} */
export function useMailNotices() {
  return usePagedQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'inbox'],
    request: { url: '/mail-notices' },
  });
}

/** @returns {Query<MailNoticeResponse>} */
export function useMailNotice(noticeId) {
  return useApiQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'detail', noticeId],
    request: { url: `/mail-notices/${noticeId}` },
  });
}

/** @returns {Mutation<MailNoticeResponse, string>} */
export function useMarkMailNoticeRead() {
  return useMailMutation(noticeId => ({
    method: 'POST',
    url: `/mail-notices/${noticeId}/read`,
  }));
}

/** @returns {Mutation<MailNoticeResponse, MailActionRequest>} */
export function useCreateMailRequest(noticeId) {
  return useMailMutation(data => ({
    method: 'POST',
    url: `/mail-notices/${noticeId}/request`,
    data,
  }));
}

/** @returns {Mutation<MailNoticeResponse, void>} */
export function useWithdrawMailRequest(noticeId) {
  return useMailMutation(() => ({
    method: 'DELETE',
    url: `/mail-notices/${noticeId}/request`,
  }));
}
