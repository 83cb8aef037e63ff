export const AVAILABILITY_KEY = ['availability'];
export const BOOKINGS_KEY = ['bookings'];
export const BOOKING_PREVIEWS_KEY = ['booking-previews'];
export const ROOMS_KEY = ['rooms'];

export const BOOKING_KEYS_BY_EVENT = {
  'availability:changed': [AVAILABILITY_KEY],
  'booking:changed': [BOOKINGS_KEY, AVAILABILITY_KEY, BOOKING_PREVIEWS_KEY],
  'plan:changed': [BOOKING_PREVIEWS_KEY],
  // Colleagues share the allowance.
  'usage:changed': [BOOKING_PREVIEWS_KEY],
  'room:changed': [
    ROOMS_KEY,
    BOOKINGS_KEY,
    AVAILABILITY_KEY,
    BOOKING_PREVIEWS_KEY,
  ],
};
