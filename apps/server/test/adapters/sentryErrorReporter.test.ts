import { expect, test } from 'vitest';
import { createSentryErrorReporter } from '../../src/adapters/sentryErrorReporter.ts';
import { createLogger } from '../../src/logging/createLogger.ts';
import { startSentryServer } from '../support/sentryServer.ts';

const { dsn, events } = await startSentryServer();
const logLines = [];
const logger = createLogger('error', { write: (line) => logLines.push(JSON.parse(line)) });
const errorReporter = createSentryErrorReporter(logger, { dsn, environment: 'staging' });

async function reportError(error, tags = {}) {
  errorReporter.report(error, tags);
  await errorReporter.flush();
  // `flush` gives up after 2 s.
  await expect.poll(() => events).toHaveLength(1);
  return events.pop();
}

test('sends the error with its tags', async () => {
  const event = await reportError(new RangeError('Capture timed out'), { bookingId: 'b_481' });

  expect(event).toMatchObject({
    environment: 'staging',
    tags: { bookingId: 'b_481' },
    exception: { values: [{ type: 'RangeError', value: 'Capture timed out' }] },
  });
});

test('sends a cause without its e-mail address', async () => {
  const event = await reportError(new Error('Failed', { cause: new Error('No mailbox hanna@example.test') }));

  expect(event.exception.values).toMatchObject([{ value: 'No mailbox [address]' }, { value: 'Failed' }]);
});

test('logs the error with its tags', async () => {
  await reportError(new Error('Capture timed out'), { bookingId: 'b_481' });

  expect(logLines.at(-1)).toMatchObject({ bookingId: 'b_481', err: { message: 'Capture timed out' } });
});
