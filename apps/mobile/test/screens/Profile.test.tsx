import { screen, waitFor } from '@testing-library/react-native';
import { createDancer, createInstructor } from '../../../server/test/support/userFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { readSamplePhoto } from '../support/factories';
import { renderTab, restartApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('adds the instructor role on the first switch', async () => {
  const dancer = await createDancer(server);
  await renderTab(server, dancer, 'Profile');

  await pressControl('radio', 'Instructor');

  await screen.findByRole('tab', { name: 'Dashboard' });
  expect((await dancer.get('/v1/me')).body.roles).toEqual(['dancer', 'instructor']);
});

test('keeps the selected role after a restart', async () => {
  const device = await renderTab(server, await createInstructor(server), 'Profile');
  await pressControl('radio', 'Dancer');
  await screen.findByRole('tab', { name: 'Browse' });

  await restartApp(device);

  expect(await screen.findByRole('tab', { name: 'Browse' })).toBeSelected();
});

test('says why a role cannot be added offline', async () => {
  const device = await renderTab(server, await createDancer(server), 'Profile');
  device.network.setOnline(false);

  await pressControl('radio', 'Instructor');

  expect(await screen.findByText(/Can’t reach Eightcount/)).toBeOnTheScreen();
});

test('applies the dark appearance', async () => {
  await renderTab(server, await createDancer(server), 'Profile');
  await pressButton(/Appearance/);

  await pressControl('radio', 'Dark');

  expect(screen.getByText('Hanna Weber')).toHaveStyle({ color: '#F7F3EF' });
});

test('writes to the operator’s support address', async () => {
  const device = await renderTab(server, await createDancer(server), 'Profile');

  await pressButton('Contact support');

  expect(device.links.openedUrls).toEqual(['mailto:support@eightcount.example']);
});

test('returns to Welcome on sign-out', async () => {
  await renderTab(server, await createDancer(server), 'Profile');

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Create free account' })).toBeOnTheScreen();
});

test('ends the session of an offline sign-out on reconnect', async () => {
  const device = await renderTab(server, await createDancer(server), 'Profile');
  const { session } = JSON.parse(await device.secureStorage.getItem('session')).state;
  device.network.setOnline(false);
  await pressButton('Sign out');

  device.network.setOnline(true);

  await waitFor(async () => expect((await server.createClient(session).get('/v1/me')).status).toBe(401));
});

describe('Edit profile', () => {
  async function renderEditor(user) {
    const device = await renderTab(server, user, 'Profile');
    await pressButton('Edit');
    return device;
  }

  test('shows the saved name on Profile', async () => {
    await renderEditor(await createDancer(server));
    await fillField('Your name', '  Hanna   Berg ');

    await pressButton('Save profile');

    expect(await screen.findByText('Hanna Berg')).toBeOnTheScreen();
  });

  test('keeps the typed name when the save fails', async () => {
    const device = await renderEditor(await createDancer(server));
    await fillField('Your name', 'Hanna Berg');
    device.network.injectFault(/^PATCH \/v1\/me/, 'fail');

    await pressButton('Save profile');

    await screen.findByText(/Can’t reach Eightcount/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Hanna Berg');
  });

  test('asks before discarding a changed name', async () => {
    await renderEditor(await createDancer(server));
    await fillField('Your name', 'Hanna Berg');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('saves an uploaded photo', async () => {
    const dancer = await createDancer(server);
    const device = await renderEditor(dancer);
    device.photoLibrary.setPhoto(readSamplePhoto());
    await pressButton('Add photo');
    await screen.findByText('Remove photo');

    await pressButton('Save profile');

    await screen.findByText('Sign out');
    expect((await dancer.get('/v1/me')).body.photoUrl).toMatch(/^\/photos\/\w{64}$/);
  });

  test('explains why a file that is not a picture was refused', async () => {
    const device = await renderEditor(await createDancer(server));
    device.photoLibrary.setPhoto(new Blob(['text'], { type: 'image/jpeg' }));

    await pressButton('Add photo');

    expect(await screen.findByText(/That photo can’t be used/)).toBeOnTheScreen();
  });
});
