import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeErrorReporter } from '../../dev/fakes/fakeErrorReporter.ts';
import { callGateway } from '../../src/modules/payments/callGateway.ts';

test('treats a call that stalls for 5 s as an unknown outcome', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const errorReporter = createFakeErrorReporter(pino({ level: 'silent' }));
  const result = callGateway({ errorReporter }, 'booking-1', () => new Promise(() => {}));

  await vi.advanceTimersByTimeAsync(5000);

  expect(await result).toEqual({ outcome: 'unknown' });
});
