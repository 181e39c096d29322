const DELAY_PER_PENDING_REFUSAL_MS = 1;
const MAX_REFUSAL_DELAY_MS = 500;

/**
 * Returns a function that sends a refusal at once, unless many others are pending. Without the delay, clients that
 * retry with no backoff fill the event loop with refusals, and the admitted requests hardly advance.
 */
export function createRefusalThrottle(): (sendRefusal: () => void) => void {
  let pendingRefusalCount = 0;
  return (sendRefusal) => {
    const delayMs = Math.min(pendingRefusalCount * DELAY_PER_PENDING_REFUSAL_MS, MAX_REFUSAL_DELAY_MS);
    pendingRefusalCount += 1;
    setTimeout(() => {
      pendingRefusalCount -= 1;
      sendRefusal();
    }, delayMs);
  };
}
