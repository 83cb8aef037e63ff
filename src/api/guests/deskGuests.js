/** @import { Mutation, PagedQuery } from '../client/requestHooks' */
/** @import { DeskGuest, DeskGuestPage, GuestResponse } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { DESK_GUESTS_KEY } from './queryKeys';

/** @returns {PagedQuery<DeskGuestPage>} */
export function useDeskGuests(today) {
  return usePagedQuery({
    queryKey: [...DESK_GUESTS_KEY, today],
    request: { url: '/desk/guests' },
  });
}

/** @returns {Mutation<GuestResponse, DeskGuest>} */
export function useCheckInGuest() {
  return useApiMutation('guest:changed', guest => ({
    method: 'POST',
    url: `/desk/guests/${guest.id}/check-in`,
    data: { expectedAmount: guest.overageAmount },
  }));
}

/** @returns {Mutation<GuestResponse, string>} */
export function useUndoCheckIn() {
  return useApiMutation('guest:changed', guestId => ({
    method: 'DELETE',
    url: `/desk/guests/${guestId}/check-in`,
  }));
}
