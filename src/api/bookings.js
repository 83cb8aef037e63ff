import { HOME_KEY } from './home';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './requestHooks';
import { AVAILABILITY_KEY } from './rooms';
import { USAGE_KEY } from './usage';

/** @import { Mutation, PagedQuery, Query } from './requestHooks' */
/** @import { BookingPage, BookingPreview, BookingRequest, BookingResponse } from './schema' */

export const BOOKINGS_KEY = ['bookings'];
const AFFECTED_KEYS = [BOOKINGS_KEY, AVAILABILITY_KEY, USAGE_KEY, HOME_KEY];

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
export function useBookingPreview({ start, end }) {
  return useApiQuery({
    queryKey: ['booking-preview', start, end],
    request: { method: 'POST', url: '/bookings/preview', data: { start, end } },
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<BookingResponse, BookingRequest>} */
export function useCreateBooking() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/bookings', data }),
    invalidatedKeys: AFFECTED_KEYS,
  });
}

/** @returns {Mutation<BookingResponse, string>} */
export function useCancelBooking() {
  return useApiMutation({
    buildRequest: bookingId => ({
      method: 'POST',
      url: `/bookings/${bookingId}/cancel`,
    }),
    invalidatedKeys: AFFECTED_KEYS,
  });
}
