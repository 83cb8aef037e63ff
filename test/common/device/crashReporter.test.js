import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../../../src/device/crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const SETTINGS = { dsn: 'https://key@sentry.test/1' };

function scrubEvent(event) {
  createCrashReporter(SETTINGS);
  return Sentry.init.mock.lastCall[0].beforeSend(event);
}

it('does not start Sentry without a DSN', () => {
  createCrashReporter({});

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('hands a reported error to Sentry', () => {
  const error = new Error('Render failed');

  createCrashReporter(SETTINGS).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('drops the user, request, extras, breadcrumbs and device name', () => {
  const event = scrubEvent({
    user: { id: 'installation-1' },
    request: { headers: { Authorization: 'Bearer secret' } },
    extra: { __serialized__: { name: 'Ana' } },
    breadcrumbs: [{ data: { url: '/members?query=ana' } }],
    contexts: { device: { name: "Ana's iPhone", model: 'iPhone17,1' } },
  });

  expect(event).toEqual({ contexts: { device: { model: 'iPhone17,1' } } });
});

it.each([
  ['email=ana.díaz@example.com is taken', 'email=[email] is taken'],
  ['Bearer eyJhbGci.eyJzaWQi.c2ln-_ failed', 'Bearer [token] failed'],
  ['ExponentPushToken[abc] is unknown', '[token] is unknown'],
  ['GET /members?query=Ana failed', 'GET /members?[query] failed'],
  ['code 481600 expired', 'code [number] expired'],
  ['card 4242 4242 4242 4242', 'card [number]'],
  ['Cannot open tel:+1 (212) 555-0100', 'Cannot open tel:+[number]'],
  ['Request failed with status 500', 'Request failed with status 500'],
])('scrubs "%s" to "%s"', (text, expected) => {
  const event = scrubEvent({
    message: text,
    exception: { values: [{ value: text }] },
  });

  expect(event).toEqual({
    message: expected,
    exception: { values: [{ value: expected }] },
  });
});
