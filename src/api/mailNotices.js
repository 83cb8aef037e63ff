import { DESK_SUMMARY_KEY } from './deskSummary';
import { HOME_KEY } from './home';
import { useApiMutation, useApiQuery, usePagedQuery } from './requestHooks';

/** @import { Mutation, PagedQuery, Query } from './requestHooks' */
/** @import { DeskMailNoticePage, MailNoticePage, MailNoticeRequest, MailNoticeResponse } from './schema' */

const MAIL_NOTICES_KEY = ['mail-notices'];
export const MAIL_NOTICE_AFFECTED_KEYS = [
  MAIL_NOTICES_KEY,
  HOME_KEY,
  DESK_SUMMARY_KEY,
];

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
    queryKey: [...MAIL_NOTICES_KEY, noticeId],
    request: { url: `/mail-notices/${noticeId}` },
  });
}

/** @returns {Mutation<MailNoticeResponse, string>} */
export function useMarkMailNoticeRead() {
  return useApiMutation({
    buildRequest: noticeId => ({
      method: 'POST',
      url: `/mail-notices/${noticeId}/read`,
    }),
    invalidatedKeys: MAIL_NOTICE_AFFECTED_KEYS,
  });
}

/** @returns {PagedQuery<DeskMailNoticePage>} */
export function useDeskMailNotices(status) {
  return usePagedQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'desk', status],
    request: { url: '/desk/mail-notices', params: { status } },
  });
}

/** @returns {Mutation<MailNoticeResponse, MailNoticeRequest>} */
export function useLogMail() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/desk/mail-notices', data }),
    invalidatedKeys: MAIL_NOTICE_AFFECTED_KEYS,
  });
}

/** @returns {Mutation<MailNoticeResponse, string>} */
export function useMarkMailCollected() {
  return useApiMutation({
    buildRequest: noticeId => ({
      method: 'POST',
      url: `/desk/mail-notices/${noticeId}/collect`,
    }),
    invalidatedKeys: MAIL_NOTICE_AFFECTED_KEYS,
  });
}
