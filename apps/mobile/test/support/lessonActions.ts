import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from './actions';

/** Presses Join on the user's only booking. */
export async function pressJoin() {
  await pressControl('tab', /Bookings/);
  await pressButton(/Salsa On2 from step one.*Confirmed/);
  await pressButton('Join lesson');
}

export async function joinFromLobby() {
  await screen.findByText('Camera check');
  await pressButton('Join lesson');
}

/**
 * Moves the server's clock and the device's forward. The device's stays ahead for the rest of the file:
 * setting it back would leave the cache persister waiting on a timer of that length.
 */
export async function advanceClocks(server, minuteCount) {
  const durationMs = minuteCount * 60_000;
  const { headers } = await server.anonymous.get('/health');
  await server.freezeClock(new Date(Date.parse(headers['x-server-time']) + durationMs).toISOString());
  const getPreviousNow = Date.now;
  Date.now = () => getPreviousNow() + durationMs;
}
