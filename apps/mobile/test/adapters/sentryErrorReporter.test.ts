import { captureException, init } from '@sentry/react-native';
import { createSentryErrorReporter } from '../../src/adapters/sentryErrorReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

beforeEach(() => init.mockClear());

test('does not start Sentry without a DSN', () => {
  createSentryErrorReporter('');

  expect(init).not.toHaveBeenCalled();
});

test('tags a report with its booking id', () => {
  const errorReporter = createSentryErrorReporter('https://key@sentry.example/1');

  errorReporter.report(new Error('ICE failed'), { bookingId: 'booking-1' });

  expect(captureException.mock.lastCall[1]).toEqual({ tags: { bookingId: 'booking-1' } });
});
