import { screen, waitFor } from '@testing-library/react-native';
import {
  createConfirmedBooking,
  createRequestedBooking,
} from '../../../server/test/support/bookingFactories';
import {
  createDancer,
  createInstructor,
  PASSWORD,
  signUpUser,
} from '../../../server/test/support/userFactories';
import { fillField, pressButton } from '../support/actions';
import { renderTab } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function openProfile(user) {
  return renderTab(server, user, 'Profile');
}

describe.each([
  ['Privacy and blocked people', /blocks/],
  ['Delete account', /deletion-preview/],
])('%s', (rowLabel, requestPattern) => {
  test('shows a skeleton while loading', async () => {
    const device = await openProfile(await createDancer(server));
    device.network.injectFault(requestPattern, 'stall');

    await pressButton(rowLabel);

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test('shows an error when loading fails', async () => {
    const device = await openProfile(await createDancer(server));
    device.network.injectFault(requestPattern, 'fail');

    await pressButton(rowLabel);

    expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  });

  test('says that the device is offline', async () => {
    const device = await openProfile(await createDancer(server));
    device.network.setOnline(false);

    await pressButton(rowLabel);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

test.each([
  [PASSWORD, 'Password changed'],
  ['wrong password', 'That isn’t your password. Try again.'],
])('changing the password from "%s" shows "%s"', async (currentPassword, expectedText) => {
  const user = await signUpUser(server);
  await user.patch('/v1/me', { displayName: 'Hanna Weber', roles: ['dancer'] });
  await openProfile(user);
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a brand new password');

  await pressButton('Save password');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('removes an unblocked person from the list', async () => {
  const dancer = await createDancer(server);
  await dancer.put(`/v1/me/blocks/${(await createInstructor(server)).id}`);
  await openProfile(dancer);
  await pressButton('Privacy and blocked people');

  await pressButton('Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('opens a link that downloads the user’s data', async () => {
  const device = await openProfile(await createDancer(server));
  await pressButton('Privacy and blocked people');

  await pressButton('Download my data');

  await waitFor(() => expect(device.links.openedUrls).toHaveLength(1));
  const response = await fetch(device.links.openedUrls[0]);
  expect(await response.text()).toContain('Hanna Weber');
});

test('lists the confirmed booking that prevents deletion', async () => {
  const { dancer } = await createConfirmedBooking(server);
  await openProfile(dancer);

  await pressButton('Delete account');

  expect(await screen.findByRole('button', { name: /Salsa On2 from step one/ })).toBeOnTheScreen();
});

test('warns that deletion cancels a pending request', async () => {
  const { dancer } = await createRequestedBooking(server);
  await openProfile(dancer);

  await pressButton('Delete account');

  expect(await screen.findByText('1 open request will be cancelled')).toBeOnTheScreen();
});

test('returns to Welcome after deletion', async () => {
  await openProfile(await createDancer(server));
  await pressButton('Delete account');
  await screen.findByText('Delete your account');
  await pressButton('Delete account');

  await pressButton('Delete for good');

  expect(await screen.findByRole('button', { name: 'Create free account' })).toBeOnTheScreen();
});
