/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { BookingPage, BookingPreview, BookingResponse, DeskBookingPage, DeskBookingRequest, RoomBlockPreview, RoomBlockRequest } from '../schema' */
import { useApiMutation, usePagedQuery } from '../client/requestHooks';
import { usePreviewQuery } from './bookings';
import { BOOKINGS_KEY } from './queryKeys';

/** @returns {PagedQuery<DeskBookingPage>} */
export function useDeskBookings(date) {
  return usePagedQuery({
    queryKey: [...BOOKINGS_KEY, 'desk', date],
    request: { url: '/desk/bookings', params: { date } },
  });
}

/** @returns {PagedQuery<BookingPage>} */
export function useMemberBookings(memberId, period) {
  return usePagedQuery({
    queryKey: [...BOOKINGS_KEY, 'member', memberId, period],
    request: { url: `/desk/members/${memberId}/bookings`, params: { period } },
  });
}

/**
 * Disabled while `memberId` is undefined.
 * @returns {Query<BookingPreview>}
 */
export function useMemberBookingPreview(memberId, range) {
  return usePreviewQuery(`/desk/members/${memberId}/bookings/preview`, range, {
    enabled: memberId !== undefined,
  });
}

/** @returns {Mutation<BookingResponse, DeskBookingRequest>} */
export function useCreateMemberBooking() {
  return useApiMutation('booking:changed', data => ({
    method: 'POST',
    url: '/desk/bookings',
    data,
  }));
}

/** @returns {Mutation<BookingResponse, { bookingId: string, scope: 'single' | 'following' }>} */
export function useCancelMemberBooking() {
  return useApiMutation('booking:changed', ({ bookingId, scope }) => ({
    method: 'POST',
    url: `/desk/bookings/${bookingId}/cancel`,
    params: { scope },
  }));
}

/** @returns {Mutation<BookingResponse, string>} */
export function useEndMemberBooking() {
  return useApiMutation('booking:changed', bookingId => ({
    method: 'POST',
    url: `/desk/bookings/${bookingId}/end`,
  }));
}

/**
 * Disabled while `blockRange` is null.
 * @returns {Query<RoomBlockPreview>}
 */
export function useRoomBlockPreview(blockRange) {
  return usePreviewQuery('/desk/room-blocks/preview', blockRange, {
    enabled: blockRange !== null,
  });
}

/** @returns {Mutation<BookingPage, RoomBlockRequest>} */
export function useCreateRoomBlocks() {
  return useApiMutation('booking:changed', data => ({
    method: 'POST',
    url: '/desk/room-blocks',
    data,
  }));
}

/** @returns {Mutation<void, 'single' | 'all'>} */
export function useDeleteRoomBlock(blockId) {
  return useApiMutation('booking:changed', scope => ({
    method: 'DELETE',
    url: `/desk/room-blocks/${blockId}`,
    params: { scope },
  }));
}
