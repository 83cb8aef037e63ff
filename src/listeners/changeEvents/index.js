import { BILLING_EVENTS } from './billing';
import { BOOKING_EVENTS } from './booking';
import { COMMUNITY_EVENTS } from './community';
import { INBOX_EVENTS } from './inbox';
import { MEMBER_EVENTS } from './members';
import { PROFILE_EVENTS } from './profile';
import { USAGE_EVENTS } from './usage';

/** Maps a socket event's name to a function from its payload to the query keys that it outdates. */
export const CHANGE_EVENTS = {
  ...BILLING_EVENTS,
  ...BOOKING_EVENTS,
  ...INBOX_EVENTS,
  ...COMMUNITY_EVENTS,
  ...MEMBER_EVENTS,
  ...PROFILE_EVENTS,
  ...USAGE_EVENTS,
};
