import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRefusalThrottle } from '../../src/http/refusalThrottle.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Returns the delay of the last of `refusalCount` simultaneous refusals. */
function measureLastDelayMs(throttleRefusal, refusalCount) {
  const startMs = Date.now();
  const delaysMs = [];
  Array.from({ length: refusalCount }, () => throttleRefusal(() => delaysMs.push(Date.now() - startMs)));
  vi.runAllTimers();
  return delaysMs.at(-1);
}

test.each([
  [1, 0],
  [101, 100],
  [1000, 500],
])('delays the last of %i simultaneous refusals by %i ms', (refusalCount, expectedDelayMs) => {
  expect(measureLastDelayMs(createRefusalThrottle(), refusalCount)).toBe(expectedDelayMs);
});

test('does not delay a refusal after the earlier ones are sent', () => {
  const throttleRefusal = createRefusalThrottle();
  measureLastDelayMs(throttleRefusal, 1000);

  expect(measureLastDelayMs(throttleRefusal, 1)).toBe(0);
});
