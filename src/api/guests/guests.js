/** @import { Mutation, PagedQuery } from '../client/requestHooks' */
/** @import { DeskGuestPage, GuestPage, GuestRequest, GuestResponse } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { DESK_SUMMARY_KEY } from '../dashboards/deskSummary';
import { HOME_KEY } from '../dashboards/home';

const GUESTS_KEY = ['guests'];
export const GUEST_AFFECTED_KEYS = [GUESTS_KEY, HOME_KEY, DESK_SUMMARY_KEY];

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

/** @returns {PagedQuery<DeskGuestPage>} */
export function useDeskGuests(today) {
  return usePagedQuery({
    queryKey: [...GUESTS_KEY, 'desk', today],
    request: { url: '/desk/guests' },
  });
}

/** @returns {Mutation<GuestResponse, GuestRequest>} */
export function useAnnounceGuest() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/guests', data }),
    invalidatedKeys: GUEST_AFFECTED_KEYS,
  });
}

/** @returns {Mutation<GuestResponse, string>} */
export function useCancelGuest() {
  return useApiMutation({
    buildRequest: guestId => ({
      method: 'POST',
      url: `/guests/${guestId}/cancel`,
    }),
    invalidatedKeys: GUEST_AFFECTED_KEYS,
  });
}

/** @returns {Mutation<GuestResponse, string>} */
export function useCheckInGuest() {
  return useApiMutation({
    buildRequest: guestId => ({
      method: 'POST',
      url: `/desk/guests/${guestId}/check-in`,
    }),
    invalidatedKeys: GUEST_AFFECTED_KEYS,
  });
}
