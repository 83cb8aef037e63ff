import { BOOKING_LIST_KEYS } from './bookings';
import { AVAILABILITY_KEY, ROOMS_KEY } from './rooms';

export const BOOKING_EVENTS = {
  'booking:changed': () => BOOKING_LIST_KEYS,
  'availability:changed': ({ date }) => [[...AVAILABILITY_KEY, date]],
  'room:changed': () => [ROOMS_KEY, AVAILABILITY_KEY, ...BOOKING_LIST_KEYS],
};
