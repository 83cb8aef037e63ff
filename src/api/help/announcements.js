/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { AnnouncementPage, AnnouncementRequest, AnnouncementResponse, DeskAnnouncementPage } from '../schema' */
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { ANNOUNCEMENTS_KEY } from './queryKeys';

/** @returns {Query<AnnouncementPage>} */
export function useCurrentAnnouncements() {
  return useApiQuery({
    queryKey: [...ANNOUNCEMENTS_KEY, 'current'],
    request: { url: '/announcements' },
  });
}

/**
 * Takes whether the announcement is dismissed from Home.
 * @returns {Mutation<void, boolean>}
 */
export function useSetAnnouncementDismissed(announcementId) {
  return useApiMutation('announcement:changed', isDismissed => ({
    method: isDismissed ? 'PUT' : 'DELETE',
    url: `/announcements/${announcementId}/dismissal`,
  }));
}

/** @returns {PagedQuery<DeskAnnouncementPage>} */
export function useDeskAnnouncements() {
  return usePagedQuery({
    queryKey: [...ANNOUNCEMENTS_KEY, 'desk'],
    request: { url: '/desk/announcements' },
  });
}

/** @returns {Mutation<AnnouncementResponse, AnnouncementRequest>} */
export function useCreateAnnouncement() {
  return useApiMutation('announcement:changed', data => ({
    method: 'POST',
    url: '/desk/announcements',
    data,
  }));
}

/** @returns {Mutation<AnnouncementResponse, string>} */
export function useEndAnnouncement() {
  return useApiMutation('announcement:changed', announcementId => ({
    method: 'POST',
    url: `/desk/announcements/${announcementId}/end`,
  }));
}
