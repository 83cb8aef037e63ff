/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { GuestPage, GuestPreview, GuestRequest, GuestResponse } from '../schema' */
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { GUESTS_KEY, GUEST_PREVIEWS_KEY } from './queryKeys';

/**
 * @param {'upcoming' | 'past'} period
 * @returns {PagedQuery<GuestPage>}
 */
export function useGuests(period) {
  return usePagedQuery({
    queryKey: [...GUESTS_KEY, period],
    request: { url: '/guests', params: { period } },
  });
}

/** @returns {Query<GuestPreview>} */
export function useGuestPreview(date) {
  return useApiQuery({
    queryKey: [...GUEST_PREVIEWS_KEY, date],
    request: { method: 'POST', url: '/guests/preview', data: { date } },
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<GuestResponse, GuestRequest>} */
export function useAnnounceGuest() {
  return useApiMutation('guest:changed', data => ({
    method: 'POST',
    url: '/guests',
    data,
  }));
}

/** @returns {Mutation<GuestResponse, string>} */
export function useCancelGuest() {
  return useApiMutation('guest:changed', guestId => ({
    method: 'POST',
    url: `/guests/${guestId}/cancel`,
  }));
}
