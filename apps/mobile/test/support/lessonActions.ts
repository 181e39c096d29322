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

afterEach(() => Date.now.mockRestore?.());

/** Moves the server's clock and the device's forward. */
export async function advanceClocks(server, minuteCount) {
  const durationMs = minuteCount * 60_000;
  const { headers } = await server.anonymous.get('/health');
  await server.freezeClock(new Date(Date.parse(headers['x-server-time']) + durationMs).toISOString());
  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + durationMs);
}
