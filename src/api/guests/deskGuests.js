/** @import { Mutation, PagedQuery } from '../client/requestHooks' */
/** @import { DeskGuestPage, GuestResponse } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { GUESTS_KEY } from './queryKeys';

/** @returns {PagedQuery<DeskGuestPage>} */
export function useDeskGuests(today) {
  return usePagedQuery({
    queryKey: [...GUESTS_KEY, 'desk', today],
    request: { url: '/desk/guests' },
  });
}

/** @returns {Mutation<GuestResponse, string>} */
export function useCheckInGuest() {
  return useApiMutation('guest:changed', guestId => ({
    method: 'POST',
    url: `/desk/guests/${guestId}/check-in`,
  }));
}
