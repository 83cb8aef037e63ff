/** @import { Mutation, PagedQuery } from '../client/requestHooks' */
/** @import { GuestPage, GuestRequest, GuestResponse } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { GUESTS_KEY } from './queryKeys';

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

/** @returns {Mutation<GuestResponse, GuestRequest>} */
export function useAnnounceGuest() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/guests', data }),
    changeEvent: 'guest:changed',
  });
}

/** @returns {Mutation<GuestResponse, string>} */
export function useCancelGuest() {
  return useApiMutation({
    buildRequest: guestId => ({
      method: 'POST',
      url: `/guests/${guestId}/cancel`,
    }),
    changeEvent: 'guest:changed',
  });
}
