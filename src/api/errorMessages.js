import { formatMoney } from '../lib/money';
import { ACCOUNT_MESSAGES } from './accounts/errorMessages';
import { AUTH_MESSAGES } from './auth/errorMessages';
import { BILLING_MESSAGES } from './billing/errorMessages';
import { BOOKING_MESSAGES } from './bookings/errorMessages';
import { COMMUNITY_MESSAGES } from './community/errorMessages';
import { GUEST_MESSAGES } from './guests/errorMessages';
import { HELP_MESSAGES } from './help/errorMessages';
import { INBOX_MESSAGES } from './inbox/errorMessages';
import { USAGE_MESSAGES } from './usage/errorMessages';

const MESSAGES_BY_CODE = {
  unreachable:
    "We can't reach the center. Check your connection and try again.",
  timeout: 'The center took too long to answer. Try again.',
  database_unavailable:
    "The center's system is unavailable right now. Try again in a moment.",
  not_found: 'This is no longer available.',
  forbidden: 'Only reception staff can do this.',
  permission_required: "Your account can't do this. Ask an admin.",
  validation_failed: "Some details aren't valid. Check them and try again.",
  body_too_large:
    "That's too large to send: 1 MB at most, or 2 MB for an import.",
  camera_denied:
    "Portico can't use the camera. Allow it in your phone's settings, or go on without a photo.",
  browser_missing: "This device can't open web pages.",
  email_app_missing: 'This device has no e-mail app.',
  invalid_photo: "That file isn't a photo we can read.",
  photo_file_too_large: 'That photo is larger than 15 MB.',
  photo_too_large:
    'That photo has too many pixels: 50 megapixels at most, and fewer for some formats and shapes.',
  too_many_sockets:
    'Portico is open on 10 of your devices, which is the limit. Close it on one to chat here.',
  invalid_cursor: 'This list has changed. Pull down to refresh it.',
  idempotency_key_reused:
    "Your first attempt went through. Changes after it, and any photo, weren't saved.",
  version_conflict:
    'Someone else just changed this. Check it, then save again.',
  amount_changed: 'Nothing was done, because the amount has changed.',
  ...AUTH_MESSAGES,
  ...BILLING_MESSAGES,
  ...BOOKING_MESSAGES,
  ...USAGE_MESSAGES,
  ...ACCOUNT_MESSAGES,
  ...GUEST_MESSAGES,
  ...COMMUNITY_MESSAGES,
  ...HELP_MESSAGES,
  ...INBOX_MESSAGES,
};

/** Returns the user's words for an API error. */
export function getErrorMessage({
  code,
  amount,
  currency,
  isOutcomeUnknown,
  mayBeRepeat,
}) {
  const message = MESSAGES_BY_CODE[code] ?? 'Something went wrong. Try again.';
  if (amount) return `${message} It is now ${formatMoney(amount, currency)}.`;
  if (mayBeRepeat)
    return `Your first attempt may have gone through. ${message}`;
  return isOutcomeUnknown
    ? `${message} If this did go through, it won't be saved twice.`
    : message;
}

export function getFieldErrorMessage(fieldError) {
  return MESSAGES_BY_CODE[fieldError.code] ?? "This doesn't look right";
}
