import * as Sentry from '@sentry/react-native';

const PERSONAL_DATA_PATTERNS = {
  '[token]': /eyJ[\w.-]+|Expo(?:nent)?PushToken\[[^\]]*\]/g,
  '?[query]': /\?\w+=\S*/g,
  '[email]': /[^\s"'<=(]+@[^\s"'>),]+/g,
  // Sign-in codes, phone numbers and card numbers.
  '[number]': /\d(?:[ ().-]{0,2}\d){5,}/g,
};

/** Reports uncaught errors and native crashes to Sentry. Without a `dsn`, nothing is sent. */
export function createCrashReporter({ dsn }) {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold request URLs, and a native crash does not pass through beforeSend.
      maxBreadcrumbs: 0,
      enableCaptureFailedRequests: false,
      enableAutoSessionTracking: false,
      beforeSend: scrubEvent,
    });
  }
  return { reportError: error => Sentry.captureException(error) };
}

function scrubEvent({ user, request, extra, breadcrumbs, ...event }) {
  delete event.contexts?.device?.name;
  event.message &&= scrubText(event.message);
  for (const exception of event.exception?.values ?? [])
    exception.value &&= scrubText(exception.value);
  return event;
}

function scrubText(text) {
  return Object.entries(PERSONAL_DATA_PATTERNS).reduce(
    (result, [placeholder, pattern]) => result.replace(pattern, placeholder),
    text,
  );
}
