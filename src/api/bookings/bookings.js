/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { BookingPage, BookingPreview, BookingRequest, BookingResponse, CountedBookingPage, FollowingBookings, MovePreview, MoveRequest, SeriesPreview, SeriesRequest } from '../schema' */
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { usePreviewQuery } from '../client/usePreviewQuery';
import { BOOKINGS_KEY, BOOKING_PREVIEWS_KEY } from './queryKeys';

/** With `isDesk`, staff act on any member's booking. */
function getBookingUrl(bookingId, isDesk) {
  return `${isDesk ? '/desk' : ''}/bookings/${bookingId}`;
}

/** @param {'upcoming' | 'past'} period */
export function buildBookingsQuery(period) {
  return {
    queryKey: [...BOOKINGS_KEY, period],
    request: { url: '/bookings', params: { period } },
    meta: { isEssential: true },
  };
}

/** @returns {PagedQuery<CountedBookingPage>} */
export function useBookings(period) {
  return usePagedQuery(buildBookingsQuery(period));
}

/** @returns {Query<BookingResponse>} */
export function useBooking(bookingId, { isDesk }) {
  const url = getBookingUrl(bookingId, isDesk);
  return useApiQuery({ queryKey: [...BOOKINGS_KEY, url], request: { url } });
}

/** @returns {Query<BookingPreview>} */
export function useBookingPreview(roomRange, write) {
  return usePreviewQuery(BOOKING_PREVIEWS_KEY, '/bookings/preview', roomRange, {
    write,
  });
}

/**
 * Disabled while `series.lastDate` is null.
 * @returns {Query<SeriesPreview>}
 */
export function useSeriesPreview(series, write) {
  return usePreviewQuery(
    BOOKING_PREVIEWS_KEY,
    '/bookings/series/preview',
    series,
    {
      enabled: series.lastDate !== null,
      write,
    },
  );
}

/** @returns {Query<MovePreview>} */
export function useMovePreview(bookingId, roomRange, { isDesk, write }) {
  return usePreviewQuery(
    BOOKING_PREVIEWS_KEY,
    `${getBookingUrl(bookingId, isDesk)}/move/preview`,
    roomRange,
    { write },
  );
}

/**
 * Previews a member's new booking, or the move of `movedBookingId` if it is given.
 * @returns {Query<BookingPreview | MovePreview>}
 */
export function useSelectionPreview(roomRange, movedBookingId) {
  const url = movedBookingId
    ? `${getBookingUrl(movedBookingId, false)}/move`
    : '/bookings';
  return usePreviewQuery(BOOKING_PREVIEWS_KEY, `${url}/preview`, roomRange);
}

/**
 * Disabled for a booking that is not in a series.
 * @returns {Query<FollowingBookings>}
 */
export function useFollowingBookings(booking, { isDesk }) {
  const url = `${getBookingUrl(booking.id, isDesk)}/following`;
  return useApiQuery({
    queryKey: [...BOOKING_PREVIEWS_KEY, url],
    request: { url },
    enabled: Boolean(booking.seriesId),
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<BookingResponse, BookingRequest>} */
export function useCreateBooking() {
  return useApiMutation('booking:changed', data => ({
    method: 'POST',
    url: '/bookings',
    data,
  }));
}

/** @returns {Mutation<BookingPage, SeriesRequest>} */
export function useCreateSeries() {
  return useApiMutation('booking:changed', data => ({
    method: 'POST',
    url: '/bookings/series',
    data,
  }));
}

/** @returns {Mutation<BookingResponse, MoveRequest>} */
export function useMoveBooking(bookingId, { isDesk }) {
  return useApiMutation('booking:changed', data => ({
    method: 'POST',
    url: `${getBookingUrl(bookingId, isDesk)}/move`,
    data,
  }));
}

/** @returns {Mutation<BookingResponse, string>} */
export function useEndBooking({ isDesk }) {
  return useApiMutation('booking:changed', bookingId => ({
    method: 'POST',
    url: `${getBookingUrl(bookingId, isDesk)}/end`,
  }));
}

/** @returns {Mutation<BookingResponse, { bookingId: string, scope: 'single' | 'following' }>} */
export function useCancelBooking({ isDesk }) {
  return useApiMutation('booking:changed', ({ bookingId, scope }) => ({
    method: 'POST',
    url: `${getBookingUrl(bookingId, isDesk)}/cancel`,
    params: { scope },
  }));
}
