import { ACCOUNT_ROUTES, DESK_ACCOUNT_ROUTES } from './accounts';
import { DESK_AUDIT_ROUTES } from './audit';
import { BILLING_ROUTES, DESK_BILLING_ROUTES } from './billing';
import { BOOKING_ROUTES, DESK_BOOKING_ROUTES } from './bookings';
import { COMMUNITY_ROUTES, DESK_COMMUNITY_ROUTES } from './community';
import { DESK_DASHBOARD_ROUTES } from './dashboards';
import { DESK_GUEST_ROUTES, GUEST_ROUTES } from './guests';
import { DESK_HELP_ROUTES, HELP_ROUTES } from './help';
import { DESK_INBOX_ROUTES, INBOX_ROUTES } from './inbox';
import { DESK_USAGE_ROUTES, USAGE_ROUTES } from './usage';

/** The screens that are pushed over the tabs. */
export const MEMBER_ROUTES = {
  ...ACCOUNT_ROUTES,
  ...BILLING_ROUTES,
  ...BOOKING_ROUTES,
  ...COMMUNITY_ROUTES,
  ...GUEST_ROUTES,
  ...HELP_ROUTES,
  ...INBOX_ROUTES,
  ...USAGE_ROUTES,
};

/** The navigator has these only for staff. */
export const DESK_ROUTES = {
  ...DESK_ACCOUNT_ROUTES,
  ...DESK_AUDIT_ROUTES,
  ...DESK_BILLING_ROUTES,
  ...DESK_BOOKING_ROUTES,
  ...DESK_COMMUNITY_ROUTES,
  ...DESK_DASHBOARD_ROUTES,
  ...DESK_GUEST_ROUTES,
  ...DESK_HELP_ROUTES,
  ...DESK_INBOX_ROUTES,
  ...DESK_USAGE_ROUTES,
};
