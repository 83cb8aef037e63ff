export const AVAILABILITY_KEY = ['availability'];
export const BOOKINGS_KEY = ['bookings'];
export const ROOMS_KEY = ['rooms'];

export const BOOKING_KEYS_BY_EVENT = {
  'availability:changed': [AVAILABILITY_KEY],
  'booking:changed': [BOOKINGS_KEY, AVAILABILITY_KEY],
  'room:changed': [ROOMS_KEY, BOOKINGS_KEY, AVAILABILITY_KEY],
};
