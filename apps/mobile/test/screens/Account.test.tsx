import { screen, waitFor } from '@testing-library/react-native';
import {
  createConfirmedBooking,
  createRequestedBooking,
} from '../../../server/test/support/bookingFactories';
import { createDancer, createInstructor, PASSWORD } from '../../../server/test/support/userFactories';
import { fillField, pressButton } from '../support/actions';
import { createDancerWithPassword } from '../support/factories';
import { renderProfileRow, renderTab } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

describe.each([
  ['Privacy and blocked people', /blocks/],
  ['Delete account', /deletion-preview/],
])('%s', (rowLabel, requestPattern) => {
  test('shows a skeleton while loading', async () => {
    const device = await renderTab(server, await createDancer(server), 'Profile');
    device.network.injectFault(requestPattern, 'stall');

    await pressButton(rowLabel);

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test('shows an error when loading fails', async () => {
    const device = await renderTab(server, await createDancer(server), 'Profile');
    device.network.injectFault(requestPattern, 'fail');

    await pressButton(rowLabel);

    expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  });

  test('says that the device is offline', async () => {
    const device = await renderTab(server, await createDancer(server), 'Profile');
    device.network.setOnline(false);

    await pressButton(rowLabel);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

test.each([
  [PASSWORD, 'Password changed'],
  ['wrong password', 'That isn’t your password. Try again.'],
])('changing the password from "%s" shows "%s"', async (currentPassword, expectedText) => {
  await renderProfileRow(server, await createDancerWithPassword(server), 'Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a brand new password');

  await pressButton('Save password');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('keeps the new password when the change fails', async () => {
  const device = await renderProfileRow(server, await createDancerWithPassword(server), 'Change password');
  await fillField('Current password', PASSWORD);
  await fillField('New password', 'a brand new password');
  device.network.injectFault(/password/, 'fail');

  await pressButton('Save password');

  await screen.findByText(/Can’t reach Eightcount/);
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a brand new password');
});

test('removes an unblocked person from the list', async () => {
  const dancer = await createDancer(server);
  await dancer.put(`/v1/me/blocks/${(await createInstructor(server)).id}`);
  await renderProfileRow(server, dancer, 'Privacy and blocked people');

  await pressButton('Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('opens a link that downloads the user’s data', async () => {
  const device = await renderProfileRow(server, await createDancer(server), 'Privacy and blocked people');

  await pressButton('Download my data');

  await waitFor(() => expect(device.links.openedUrls).toHaveLength(1));
  const response = await fetch(device.links.openedUrls[0]);
  expect(await response.text()).toContain('Hanna Weber');
});

test('lists the confirmed booking that prevents deletion', async () => {
  const { dancer } = await createConfirmedBooking(server);
  await renderTab(server, dancer, 'Profile');

  await pressButton('Delete account');

  expect(await screen.findByRole('button', { name: /Salsa On2 from step one/ })).toBeOnTheScreen();
});

test('warns that deletion cancels a pending request', async () => {
  const { dancer } = await createRequestedBooking(server);
  await renderTab(server, dancer, 'Profile');

  await pressButton('Delete account');

  expect(await screen.findByText('1 open request will be cancelled')).toBeOnTheScreen();
});

test('returns to Welcome after deletion', async () => {
  await renderProfileRow(server, await createDancer(server), 'Delete account');
  await screen.findByText('Delete your account');
  await pressButton('Delete account');

  await pressButton('Delete for good');

  expect(await screen.findByRole('button', { name: 'Create free account' })).toBeOnTheScreen();
});
