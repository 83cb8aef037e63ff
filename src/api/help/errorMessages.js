export const HELP_MESSAGES = {
  announcement_end_passed: 'That time has already passed.',
  announcement_end_too_far: 'An announcement can last up to a year.',
  ticket_changed:
    'A new message just came in. Read it before you resolve this.',
  ticket_member_unavailable:
    "This member can no longer see this request, so a reply wouldn't reach them.",
};
