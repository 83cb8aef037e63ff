/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { DeskGuest, DeskGuestPage, GuestResponse, WalkInPreview, WalkInRequest } from '../schema' */
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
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
 * @returns {Query<WalkInPreview>}
 */
export function useWalkInPreview(memberId) {
  return useApiQuery({
    queryKey: [...GUEST_PREVIEWS_KEY, 'walk-in', memberId],
    request: {
      method: 'POST',
      url: '/desk/guests/preview',
      data: { memberId },
    },
    enabled: Boolean(memberId),
    ...TRANSIENT_QUERY,
  });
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
