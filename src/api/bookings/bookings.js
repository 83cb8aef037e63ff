/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { BookingPage, BookingPreview, BookingRequest, BookingResponse, MonthOverage, RoomRangeRequest, SeriesPreview, SeriesRequest } from '../schema' */
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { DESK_SUMMARY_KEY } from '../dashboards/deskSummary';
import { HOME_KEY } from '../dashboards/home';
import { USAGE_KEY } from '../usage/usage';
import { AVAILABILITY_KEY } from './rooms';

export const BOOKINGS_KEY = ['bookings'];
export const BOOKING_LIST_KEYS = [BOOKINGS_KEY, HOME_KEY, DESK_SUMMARY_KEY];

export function useBookingMutation(buildRequest) {
  return useApiMutation({
    buildRequest,
    invalidatedKeys: [...BOOKING_LIST_KEYS, AVAILABILITY_KEY, USAGE_KEY],
  });
}

export function usePreviewQuery(url, data, options) {
  return useApiQuery({
    queryKey: ['booking-preview', url, data],
    request: { method: 'POST', url, data },
    ...TRANSIENT_QUERY,
    ...options,
  });
}

/**
 * @param {'upcoming' | 'past'} period
 * @returns {PagedQuery<BookingPage>}
 */
export function useBookings(period) {
  return usePagedQuery({
    queryKey: [...BOOKINGS_KEY, period],
    request: { url: '/bookings', params: { period } },
  });
}

/** @returns {Query<BookingPreview>} */
export function useBookingPreview(range) {
  return usePreviewQuery('/bookings/preview', range);
}

/**
 * Disabled while `series.lastDate` is null.
 * @returns {Query<SeriesPreview>}
 */
export function useSeriesPreview(series) {
  return usePreviewQuery('/bookings/series/preview', series, {
    enabled: series.lastDate !== null,
  });
}

/** @returns {Query<MonthOverage>} */
export function useMovePreview(bookingId, roomRange) {
  return usePreviewQuery(`/bookings/${bookingId}/move/preview`, roomRange);
}

/** @returns {Mutation<BookingResponse, BookingRequest>} */
export function useCreateBooking() {
  return useBookingMutation(data => ({
    method: 'POST',
    url: '/bookings',
    data,
  }));
}

/** @returns {Mutation<BookingPage, SeriesRequest>} */
export function useCreateSeries() {
  return useBookingMutation(data => ({
    method: 'POST',
    url: '/bookings/series',
    data,
  }));
}

/** @returns {Mutation<BookingResponse, RoomRangeRequest>} */
export function useMoveBooking(bookingId) {
  return useBookingMutation(data => ({
    method: 'POST',
    url: `/bookings/${bookingId}/move`,
    data,
  }));
}

/**
 * With `isDesk`, staff cancel any member's booking, and that member is notified.
 * @returns {Mutation<BookingResponse, 'single' | 'following'>}
 */
export function useCancelBooking(bookingId, { isDesk }) {
  return useBookingMutation(scope => ({
    method: 'POST',
    url: `${isDesk ? '/desk' : ''}/bookings/${bookingId}/cancel`,
    params: { scope },
  }));
}

/** Builds the variables of useShareFile. */
export function buildCalendarFile(booking) {
  return {
    path: `/bookings/${booking.id}/calendar`,
    fileName: 'booking.ics',
    mimeType: 'text/calendar',
  };
}
