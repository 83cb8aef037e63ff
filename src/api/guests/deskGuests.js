/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { DeskGuest, DeskGuestPage, GuestPreview, GuestResponse, WalkInRequest } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { usePreviewQuery } from '../client/usePreviewQuery';
import { DESK_GUESTS_KEY, GUEST_PREVIEWS_KEY } from './queryKeys';

/** @returns {PagedQuery<DeskGuestPage>} */
export function useDeskGuests(date) {
  return usePagedQuery({
    queryKey: [...DESK_GUESTS_KEY, date],
    request: { url: '/desk/guests', params: { date } },
  });
}

/**
 * Disabled without a `memberId`.
 * @returns {Query<GuestPreview>}
 */
export function useWalkInPreview(memberId, write) {
  return usePreviewQuery(
    GUEST_PREVIEWS_KEY,
    '/desk/guests/preview',
    { memberId },
    { enabled: Boolean(memberId), write },
  );
}

/** @returns {Mutation<GuestResponse, WalkInRequest>} */
export function useCreateWalkIn() {
  return useApiMutation('guest:changed', data => ({
    method: 'POST',
    url: '/desk/guests',
    data,
  }));
}

/** @returns {Mutation<GuestResponse, DeskGuest>} */
export function useCheckInGuest() {
  return useApiMutation('guest:changed', guest => ({
    method: 'POST',
    url: `/desk/guests/${guest.id}/check-in`,
    // A list from before midnight has no prices, and so has shown none.
    data: { expectedAmount: guest.overageAmount ?? '0.00' },
  }));
}

/** @returns {Mutation<GuestResponse, string>} */
export function useUndoCheckIn() {
  return useApiMutation('guest:changed', guestId => ({
    method: 'DELETE',
    url: `/desk/guests/${guestId}/check-in`,
  }));
}
