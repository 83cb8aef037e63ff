/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { GuestPage, GuestPreview, GuestRequest, GuestResponse } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { usePreviewQuery } from '../client/usePreviewQuery';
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
export function useGuestPreview(date, write) {
  return usePreviewQuery(
    GUEST_PREVIEWS_KEY,
    '/guests/preview',
    { date },
    { write },
  );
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
