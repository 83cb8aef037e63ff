import { BILLING_EVENTS } from './billing';
import { BOOKING_EVENTS } from './booking';
import { COMMUNITY_EVENTS } from './community';
import { INBOX_EVENTS } from './inbox';
import { MEMBER_EVENTS } from './members';
import { PROFILE_EVENTS } from './profile';
import { USAGE_EVENTS } from './usage';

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
