import { BOOKINGS_KEY } from '../../api/bookings';
import { DESK_SUMMARY_KEY } from '../../api/deskSummary';
import { HOME_KEY } from '../../api/home';
import { AVAILABILITY_KEY } from '../../api/rooms';

export const BOOKING_EVENTS = {
  'booking:changed': () => [BOOKINGS_KEY, HOME_KEY, DESK_SUMMARY_KEY],
  'availability:changed': ({ date }) => [[...AVAILABILITY_KEY, date]],
};
