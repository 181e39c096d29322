// A `render` function starts the app on a new device.
import { render, screen } from '@testing-library/react-native';
import { createUnreadConversation } from '../../../server/test/support/messagingFactories';
import { App } from '../../src/app/App';
import { createDevice } from './device';
import { openProfileRow, openTab, openThread } from './navigation';

export async function launchApp(device) {
  await render(<App ports={device} />);
  // The app refetches its data when the socket connects, which must not happen at an arbitrary step of the test.
  await device.network.waitForHandshakes();
}

/** Terminates the app and starts it again on the same device. */
export async function restartApp(device) {
  await screen.unmount();
  await launchApp(device);
}

/** Starts the app with `user`, if given, signed in, and returns its device. `prepareDevice` runs before the start. */
export async function renderApp(server, user, prepareDevice) {
  const device = await createDevice(server, user);
  await prepareDevice?.(device);
  await launchApp(device);
  return device;
}

export async function renderTab(server, user, tabName, prepareDevice) {
  const device = await renderApp(server, user, prepareDevice);
  await openTab(tabName);
  return device;
}

export async function renderProfileRow(server, user, rowLabel, prepareDevice) {
  const device = await renderApp(server, user, prepareDevice);
  await openProfileRow(rowLabel);
  return device;
}

/** Creates a conversation with one unread message, and opens it as the dancer. Returns the fixture with its `device`. */
export async function renderThread(server, conversationFields) {
  const fixture = await createUnreadConversation(server, conversationFields);
  const device = await renderApp(server, fixture.dancer);
  await openThread();
  return { ...fixture, device };
}
