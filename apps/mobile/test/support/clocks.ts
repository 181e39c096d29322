import { MINUTE_MS } from '@eightcount/domain/durations';

/**
 * Moves `Date.now` forward for the rest of the test file. The app measures the server's time against it, so its value
 * does not matter to later tests, while moving it back would delay pending throttled calls by as much.
 */
function advanceDeviceClock(durationMs) {
  const getPreviousNow = Date.now;
  Date.now = () => getPreviousNow() + durationMs;
}

/** Moves the server's clock and the device's forward. */
export async function advanceClocks(server, durationMin) {
  const durationMs = durationMin * MINUTE_MS;
  const { headers } = await server.anonymous.get('/health');
  await server.freezeClock(new Date(Date.parse(headers['x-server-time']) + durationMs).toISOString());
  advanceDeviceClock(durationMs);
}
