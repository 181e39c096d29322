import { MINUTE_MS } from '@eightcount/domain/durations';

/** Replaced when `advanceClocks` starts and when it ends. */
let clockPhase = { isChanging: false };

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
  clockPhase = { isChanging: true };
  const { headers } = await server.anonymous.get('/health');
  await server.freezeClock(new Date(Date.parse(headers['x-server-time']) + durationMs).toISOString());
  advanceDeviceClock(durationMs);
  clockPhase = { isChanging: false };
}

/**
 * Hides `X-Server-Time` of the responses that overlap a call of `advanceClocks`. The two clocks do not move at
 * the same instant, so the app would derive a wrong offset from such a response.
 */
export function hideOverlappingServerTimes(network) {
  const fetchResponse = network.fetch;
  network.fetch = async (url, init) => {
    const startPhase = clockPhase;
    const response = await fetchResponse(url, init);
    const getHeader = response.headers.get.bind(response.headers);
    response.headers.get = (name) => {
      const isOverlapping = startPhase.isChanging || startPhase !== clockPhase;
      return name === 'X-Server-Time' && isOverlapping ? null : getHeader(name);
    };
    return response;
  };
}
