import { MEMBER_EVENTS } from './accounts/queryKeys';
import { BILLING_EVENTS } from './billing/queryKeys';
import { BOOKING_EVENTS } from './bookings/queryKeys';
import { COMMUNITY_EVENTS } from './community/queryKeys';
import { PROFILE_EVENTS } from './guests/queryKeys';
import { INBOX_EVENTS } from './inbox/queryKeys';
import { USAGE_EVENTS } from './usage/queryKeys';

/**
 * Pairs of a socket event's name and a function from its payload to the query keys that it outdates.
 * Several areas can list the same event.
 */
export const CHANGE_EVENTS = [
  BILLING_EVENTS,
  BOOKING_EVENTS,
  INBOX_EVENTS,
  COMMUNITY_EVENTS,
  MEMBER_EVENTS,
  PROFILE_EVENTS,
  USAGE_EVENTS,
].flatMap(Object.entries);
