import { render } from '@testing-library/react-native';
import { createFakePorts } from '../../dev/fakes/fakePorts';
import { App } from '../../src/app/App';
import { loadSessionStore } from '../../src/data/sessionStore';
import { pressControl } from './actions';

/** Returns the fake ports of a new device, on which `user`, if given, is signed in. The device is in the user's zone. */
export async function createDevice(server, user) {
  const device = createFakePorts(server.url);
  if (user) {
    const { session } = await server.signIn(user.email);
    const sessionStore = await loadSessionStore(device.secureStorage);
    sessionStore.setState({ session });
    device.localization.updateSettings({ timeZone: session.user.timeZone });
  }
  return device;
}

/** Starts the whole app on `device`. */
export function launchApp(device) {
  return render(<App ports={device} />);
}

/** Starts the app on a new device, and returns that device. */
export async function renderApp(server, user) {
  const device = await createDevice(server, user);
  await launchApp(device);
  return device;
}

export async function renderTab(server, user, tabName) {
  const device = await renderApp(server, user);
  await pressControl('tab', tabName);
  return device;
}
