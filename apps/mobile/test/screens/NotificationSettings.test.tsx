import { screen, waitFor } from '@testing-library/react-native';
import { createDancer } from '../../../server/test/support/userFactories';
import { pressButton, pressControl } from '../support/actions';
import { renderProfileRow } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderSettings(prepareDevice) {
  const dancer = await createDancer(server);
  return { dancer, device: await renderProfileRow(server, dancer, 'Notifications', prepareDevice) };
}

function denyPermission({ notifications }) {
  notifications.permission = 'denied';
}

test('shows a skeleton while loading', async () => {
  await renderSettings(({ network }) => network.injectFault(/notification-settings/, 'stall'));

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows an error if the settings do not load', async () => {
  await renderSettings(({ network }) => network.injectFault(/notification-settings/, 'fail'));

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
});

test('disables the switches while offline', async () => {
  const { device } = await renderSettings();
  const emailSwitch = await screen.findByRole('switch', { name: 'Messages: E-mail' });

  device.network.setOnline(false);

  await waitFor(() => expect(emailSwitch).toBeDisabled());
});

test('stores a change on the server', async () => {
  const { dancer } = await renderSettings();

  await pressControl('switch', 'Messages: E-mail');

  await waitFor(async () => {
    const response = await dancer.get('/v1/me/notification-settings');
    expect(response.body.messages).toEqual({ push: true, email: false });
  });
});

test('reverts a change that was not stored', async () => {
  await renderSettings(({ network }) => network.injectFault(/PATCH .*notification-settings/, 'fail'));

  await pressControl('switch', 'Messages: E-mail');

  await screen.findByRole('alert');
  expect(screen.getByRole('switch', { name: 'Messages: E-mail' })).toBeChecked();
});

test('opens the system settings while the permission is denied', async () => {
  const { device } = await renderSettings(denyPermission);

  await pressButton('Settings');

  expect(device.notifications.hasOpenedSettings).toBe(true);
});

test('reads the permission again on resume', async () => {
  const { device } = await renderSettings();
  device.appLifecycle.setForeground(false);
  denyPermission(device);

  device.appLifecycle.setForeground(true);

  expect(await screen.findByText('Push is off on this phone')).toBeOnTheScreen();
});
