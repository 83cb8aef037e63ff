import { MEMBER_ROUTES } from './accounts';
import { BILLING_ROUTES } from './billing';
import { BOOKING_ROUTES } from './bookings';
import { COMMUNITY_ROUTES } from './community';
import { PROFILE_ROUTES } from './guests';
import { INBOX_ROUTES } from './inbox';
import { INVOICING_ROUTES } from './usage';

/** The screens that are pushed over the tabs. */
export const STACK_ROUTES = [
  ...BILLING_ROUTES,
  ...BOOKING_ROUTES,
  ...COMMUNITY_ROUTES,
  ...INBOX_ROUTES,
  ...INVOICING_ROUTES,
  ...MEMBER_ROUTES,
  ...PROFILE_ROUTES,
];
