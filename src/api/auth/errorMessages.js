export const AUTH_MESSAGES = {
  unauthenticated: 'Your session has ended. Sign in again.',
  aborted: 'You signed out before this finished.',
  not_registered:
    "Your account isn't registered with the center; ask reception",
  incorrect_code: "That code isn't right. Check it and try again.",
  expired_code: 'That code no longer works. Ask for a new one.',
  code_recently_sent:
    'We just sent you a code. Wait 30 seconds to ask for another.',
  too_many_codes: "You've asked for too many codes. Try again in an hour.",
  sign_in_locked: 'Too many wrong codes. Try again tomorrow, or ask reception.',
  invalid_google_token:
    "Google couldn't confirm your account. Try again, or use a code.",
  google_unavailable: "Google isn't answering. Sign in with a code instead.",
  google_sign_in_disabled:
    "This center doesn't use Google. Sign in with a code instead.",
  google_account_unsupported:
    "This isn't a Gmail or Workspace account. Sign in with a code instead.",
};
