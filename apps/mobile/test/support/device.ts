import { waitFor } from '@testing-library/react-native';
import { createFakePorts } from '../../dev/fakes/fakePorts';
import { loadSessionStore } from '../../src/data/sessionStore';
import { hideOverlappingServerTimes } from './clocks';

const devices = [];

// Closes the sockets and fails the stalled requests, whose timers would keep Jest from exiting.
afterEach(() => {
  for (const { network } of devices.splice(0)) {
    network.setOnline(false);
    network.clearFaults();
  }
});

/** Returns the fake ports of a new device, on which `user`, if given, is signed in. The device is in the user's zone. */
export async function createDevice(server, user) {
  const device = createFakePorts(server.url);
  devices.push(device);
  hideOverlappingServerTimes(device.network);
  if (user) {
    const { session } = await server.signIn(user.email);
    const sessionStore = await loadSessionStore(device.secureStorage);
    sessionStore.setState({ session });
    device.localization.updateSettings({ timeZone: session.user.timeZone });
  }
  return device;
}

export function getStoredText(device) {
  return [...device.storage.items.values()].join('\n');
}

/** The cache is written at most once a second. */
export function waitForStoredText(device, text) {
  return waitFor(() => expect(getStoredText(device)).toContain(text));
}
