const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Returns a delay that doubles with `retryCount`, up to a cap. Half of it is random, so that clients spread out. */
export function getBackoffDelayMs(retryCount: number): number {
  const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
