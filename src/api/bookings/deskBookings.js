/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { BookingPage, BookingPreview, BookingResponse, CountedBookingPage, DeskBookingRequest, RoomBlockPreview, RoomBlockRequest, RoomBoard } from '../schema' */
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { usePreviewQuery } from '../client/usePreviewQuery';
import { BOOKINGS_KEY, BOOKING_PREVIEWS_KEY } from './queryKeys';

/** @returns {Query<RoomBoard>} */
export function useRoomBoard(date) {
  return useApiQuery({
    queryKey: [...BOOKINGS_KEY, 'board', date],
    request: { url: '/desk/bookings', params: { date } },
  });
}

/** @returns {PagedQuery<CountedBookingPage>} */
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
export function useMemberBookingPreview(memberId, roomRange, write) {
  return usePreviewQuery(
    BOOKING_PREVIEWS_KEY,
    `/desk/members/${memberId}/bookings/preview`,
    roomRange,
    { enabled: memberId !== undefined, write },
  );
}

/** @returns {Mutation<BookingResponse, DeskBookingRequest>} */
export function useCreateMemberBooking() {
  return useApiMutation('booking:changed', data => ({
    method: 'POST',
    url: '/desk/bookings',
    data,
  }));
}

/**
 * Disabled while `blockRange` is null.
 * @returns {Query<RoomBlockPreview>}
 */
export function useRoomBlockPreview(blockRange, write) {
  return usePreviewQuery(
    BOOKING_PREVIEWS_KEY,
    '/desk/room-blocks/preview',
    blockRange,
    {
      enabled: blockRange !== null,
      write,
    },
  );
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
