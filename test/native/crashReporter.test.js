import * as Sentry from '@sentry/react-native';
import { createPermissionError } from '#domain/OperationError.js';
import { startCrashReporter } from '../../src/services/native/startCrashReporter.js';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setTag: jest.fn(),
  captureException: jest.fn(),
}));

function startWithDsn() {
  return startCrashReporter({
    dsn: 'https://key@sentry.example/1',
    appVersion: '1.9.0',
  });
}

/** Returns `event` as Sentry would serialize it after `beforeSend`. */
function getSentEvent(event, hint = {}) {
  startWithDsn();
  const [{ beforeSend }] = Sentry.init.mock.lastCall;
  return JSON.parse(JSON.stringify(beforeSend(event, hint)));
}

function getSentMessage(error) {
  const event = {
    exception: { values: [{ type: error.name, value: error.message }] },
  };
  return getSentEvent(event, { originalException: error }).exception.values[0]
    .value;
}

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', () => {
  startCrashReporter({ dsn: null, appVersion: '1.9.0' });
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('starts Sentry without breadcrumbs or default personal data', () => {
  startWithDsn();
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
});

test('tags reports with the app version and the current role', () => {
  const crashReporter = startWithDsn();
  crashReporter.setRole('warehouse');
  crashReporter.setRole(null);
  expect(Sentry.setTag.mock.calls).toEqual([
    ['app_version', '1.9.0'],
    ['role', 'warehouse'],
    ['role', 'none'],
  ]);
});

test('captures a reported error', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const error = new Error('Render failed');
  startWithDsn().reportError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('sends only the reason of an OperationError', () => {
  const error = createPermissionError(
    'not_owner',
    'Tanvir Ahmed does not own Delta Garments.',
  );
  expect(getSentMessage(error)).toBe('not_owner');
});

test.each([
  ['undefined is not a function', 'undefined is not a function'],
  ["Can't open the user's file", "Can't open the user's file"],
  ['No account for anwar@buckram.example', 'No account for [redacted]'],
  ['Invalid name "Delta "DG" Garments" given', 'Invalid name [redacted] given'],
  [
    "Could not open URL 'tel:+880 1711 000000'",
    'Could not open URL [redacted]',
  ],
  ['The final value was `Rafiq Islam`', 'The final value was [redacted]'],
  ['No document at users/abc', 'No document at [redacted]'],
  ['Unknown uid kXbTqPzLmNvRcYwHsJdGfAeUoIiK', 'Unknown uid [redacted]'],
  [
    'Invalid position 23.9905 90.3877',
    'Invalid position [redacted] [redacted]',
  ],
])('sends the message %p as %p', (message, expected) => {
  expect(getSentMessage(new Error(message))).toBe(expected);
});

test('removes the user, request, extra data, breadcrumbs and phone name', () => {
  const event = {
    tags: { role: 'sales' },
    user: { id: 'installation-id' },
    request: { url: 'https://buckram.example/partners/abc' },
    extra: { __serialized__: { name: 'Delta Garments' } },
    breadcrumbs: [{ message: 'Delta Garments' }],
    contexts: { device: { model: 'Redmi 9A', name: 'Phone of Tanvir' } },
  };
  expect(getSentEvent(event)).toEqual({
    tags: { role: 'sales' },
    contexts: { device: { model: 'Redmi 9A' } },
  });
});
