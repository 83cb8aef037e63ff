import { ACCOUNT_KEYS_BY_EVENT } from './accounts/queryKeys';
import { AUDIT_KEYS_BY_EVENT } from './audit/queryKeys';
import { BILLING_KEYS_BY_EVENT } from './billing/queryKeys';
import { BOOKING_KEYS_BY_EVENT } from './bookings/queryKeys';
import { COMMUNITY_KEYS_BY_EVENT } from './community/queryKeys';
import { DASHBOARD_KEYS_BY_EVENT } from './dashboards/queryKeys';
import { GUEST_KEYS_BY_EVENT } from './guests/queryKeys';
import { HELP_KEYS_BY_EVENT } from './help/queryKeys';
import { INBOX_KEYS_BY_EVENT } from './inbox/queryKeys';
import { USAGE_KEYS_BY_EVENT } from './usage/queryKeys';

// Each area lists which of its own query keys a change event outdates.
const KEY_TABLES = [
  ACCOUNT_KEYS_BY_EVENT,
  AUDIT_KEYS_BY_EVENT,
  BILLING_KEYS_BY_EVENT,
  BOOKING_KEYS_BY_EVENT,
  COMMUNITY_KEYS_BY_EVENT,
  DASHBOARD_KEYS_BY_EVENT,
  GUEST_KEYS_BY_EVENT,
  HELP_KEYS_BY_EVENT,
  INBOX_KEYS_BY_EVENT,
  USAGE_KEYS_BY_EVENT,
];

/** A `date` in the event's payload narrows the keys to that day. */
export function listOutdatedKeys(eventName, { date } = {}) {
  const queryKeys = KEY_TABLES.flatMap(table => table[eventName] ?? []);
  return date ? queryKeys.map(queryKey => [...queryKey, date]) : queryKeys;
}
