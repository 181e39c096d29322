import { getBackoffDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 0, 250],
  [0, 1, 500],
  [3, 0.5, 3000],
  [2000, 0, 7500],
  [2000, 1, 15_000],
])('after %i retries, with a random value of %d, waits %i ms', (retryCount, randomValue, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(randomValue);

  expect(getBackoffDelayMs(retryCount)).toBe(expectedDelayMs);
});
