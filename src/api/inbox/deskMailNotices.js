/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { DeskMailNotice, DeskMailNoticePage, MailBatch, MailBatchRequest, MailCompletionRequest, MailLogRequest, MailNoticeRequest, MailNoticeResponse, MailRecipients, ParcelRequest, RecentSenders, TrackingNumberRequest, WaitingMailPage } from '../schema' */
import { buildUploadRequest } from '../client/files';
import {
  TRANSIENT_QUERY,
  buildSearchOptions,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { MAIL_NOTICES_KEY } from './queryKeys';

const BASE_URL = '/desk/mail-notices';
// Never refetched, because a row that moves could receive a tap that was meant for another.
const FIXED_LIST_QUERY = { ...TRANSIENT_QUERY, staleTime: 'static' };

/** @returns {PagedQuery<DeskMailNoticePage>} */
export function useDeskMailNotices({ status, memberId, searchText }) {
  const params = { status, memberId, query: searchText };
  return usePagedQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'desk', params],
    request: { url: BASE_URL, params },
    ...buildSearchOptions(searchText),
  });
}

/** @returns {PagedQuery<WaitingMailPage>} */
export function useWaitingMail({ memberId, searchText }) {
  const params = { memberId, query: searchText };
  return usePagedQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'waiting', params],
    request: { url: `${BASE_URL}/waiting`, params },
    ...buildSearchOptions(searchText),
  });
}

/** @returns {Query<WaitingMailPage>} */
export function useUncachedWaitingMail(memberId) {
  return useApiQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'uncached-waiting', memberId],
    request: { url: `${BASE_URL}/waiting`, params: { memberId } },
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Query<MailRecipients>} */
export function useMailRecipients({ memberId, searchText, enabled }) {
  const params = { memberId, query: searchText };
  return useApiQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'recipients', params],
    request: { url: `${BASE_URL}/recipients`, params },
    enabled,
    ...FIXED_LIST_QUERY,
  });
}

/** @returns {Query<RecentSenders>} */
export function useRecentSenders() {
  return useApiQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'recent-senders'],
    request: { url: `${BASE_URL}/recent-senders` },
    ...FIXED_LIST_QUERY,
  });
}

/** @returns {Query<DeskMailNotice>} */
export function useDeskMailNotice(noticeId) {
  return useApiQuery({
    queryKey: [...MAIL_NOTICES_KEY, 'desk', noticeId],
    request: { url: `${BASE_URL}/${noticeId}` },
  });
}

/**
 * Logs overlap, so each has its own `attempt`, from createAttempt.
 * @returns {Mutation<MailNoticeResponse, MailLogRequest & { attempt: object }>}
 */
export function useLogMail() {
  return useApiMutation('mail-notice:changed', ({ attempt, ...data }) => ({
    method: 'POST',
    url: BASE_URL,
    data,
    attempt,
  }));
}

/** @returns {Mutation<MailNoticeResponse, MailNoticeRequest>} */
export function useUpdateMailNotice(noticeId) {
  return useApiMutation('mail-notice:changed', data => ({
    method: 'PUT',
    url: `${BASE_URL}/${noticeId}`,
    data,
  }));
}

/** @returns {Mutation<void, string>} */
export function useDeleteMailNotice() {
  return useApiMutation('mail-notice:changed', noticeId => ({
    method: 'DELETE',
    url: `${BASE_URL}/${noticeId}`,
  }));
}

/** @returns {Mutation<MailNoticeResponse, string>} */
export function useMarkMailCollected() {
  return useApiMutation('mail-notice:changed', noticeId => ({
    method: 'POST',
    url: `${BASE_URL}/${noticeId}/collect`,
  }));
}

/** @returns {Mutation<MailNoticeResponse, string>} */
export function useUndoMailCollection() {
  return useApiMutation('mail-notice:changed', noticeId => ({
    method: 'POST',
    url: `${BASE_URL}/${noticeId}/reopen`,
  }));
}

/** @returns {Mutation<MailBatch, MailBatchRequest>} */
export function useCollectMailBatch() {
  return useApiMutation('mail-notice:changed', data => ({
    method: 'POST',
    url: `${BASE_URL}/collect`,
    data,
  }));
}

/** @returns {Mutation<MailBatch, MailBatchRequest>} */
export function useReopenMailBatch() {
  return useApiMutation('mail-notice:changed', data => ({
    method: 'POST',
    url: `${BASE_URL}/reopen`,
    data,
  }));
}

/** @returns {Mutation<MailBatch, ParcelRequest>} */
export function useForwardParcel() {
  return useApiMutation('mail-notice:changed', data => ({
    method: 'POST',
    url: `${BASE_URL}/forward`,
    data,
  }));
}

/** @returns {Mutation<MailNoticeResponse, MailCompletionRequest>} */
export function useCompleteMailRequest(noticeId) {
  return useApiMutation('mail-notice:changed', data => ({
    method: 'POST',
    url: `${BASE_URL}/${noticeId}/request/complete`,
    data,
  }));
}

/** @returns {Mutation<MailNoticeResponse, TrackingNumberRequest>} */
export function useSetTrackingNumber(noticeId) {
  return useApiMutation('mail-notice:changed', data => ({
    method: 'PUT',
    url: `${BASE_URL}/${noticeId}/tracking-number`,
    data,
  }));
}

/** @returns {Mutation<MailNoticeResponse, { noticeId: string, photo: object }>} */
export function useUploadMailPhoto() {
  return useApiMutation('mail-notice:changed', ({ noticeId, photo }) =>
    buildUploadRequest('PUT', `${BASE_URL}/${noticeId}/photo`, photo),
  );
}

/**
 * Replaces the page at `pageUrl`, or without one, appends a page.
 * @returns {Mutation<MailNoticeResponse, { photo: object, pageUrl?: string }>}
 */
export function useUploadScanPage(noticeId) {
  return useApiMutation('mail-notice:changed', ({ photo, pageUrl }) =>
    pageUrl
      ? buildUploadRequest('PUT', `/desk${pageUrl}`, photo)
      : buildUploadRequest('POST', `${BASE_URL}/${noticeId}/scan-pages`, photo),
  );
}

/**
 * Takes the URL of a notice's photo or of a scan page.
 * @returns {Mutation<MailNoticeResponse, string>}
 */
export function useDeleteMailPhoto() {
  return useApiMutation('mail-notice:changed', photoUrl => ({
    method: 'DELETE',
    url: `/desk${photoUrl}`,
  }));
}
