import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createDancer,
  getLatestCode,
  PASSWORD,
  signUpUser,
} from '../../../server/test/support/userFactories';
import { fillField, pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderSignIn(email) {
  const device = await renderApp(server);
  await pressButton('Sign in');
  await fillField('E-mail', email);
  return device;
}

test('accepts an address typed with capitals and a trailing space', async () => {
  await signUpUser(server, 'ines@example.test');
  await renderSignIn('Ines@Example.test ');
  await fillField('Password', PASSWORD);

  await pressButton('Sign in');

  expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
});

test('says that a wrong password does not match', async () => {
  const { email } = await signUpUser(server);
  await renderSignIn(email);
  await fillField('Password', 'wrong password');

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That e-mail and password don’t match/);
});

test('signs in from the retry banner once the server is reachable', async () => {
  const { email } = await signUpUser(server);
  const device = await renderSignIn(email);
  await fillField('Password', PASSWORD);
  device.network.injectFault(/sign-in/, 'fail');
  await pressButton('Sign in');
  await screen.findByText(/Can’t reach Eightcount/);
  device.network.clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
});

test('signs in with an e-mailed code', async () => {
  await server.signIn('code@example.test');
  await renderSignIn('code@example.test');
  await pressButton('Sign in with a code');
  await pressButton('Send code');
  await screen.findByText('Check your e-mail');
  await fillField('Code', await getLatestCode(server, 'code@example.test'));

  await pressButton('Verify');

  expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
});

test('says when the code could not be requested', async () => {
  const device = await renderSignIn('code@example.test');
  await pressButton('Sign in with a code');
  device.network.injectFault(/codes/, 'fail');

  await pressButton('Send code');

  expect(await screen.findByText(/Can’t reach Eightcount/)).toBeOnTheScreen();
});

async function renderResetPassword(email) {
  await server.signIn(email);
  await renderSignIn(email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillField('New password', 'a brand new password');
}

test('signs in after a password reset', async () => {
  await renderResetPassword('reset@example.test');
  await fillField('Code', await getLatestCode(server, 'reset@example.test'));

  await pressButton('Save password');

  expect(await screen.findByText('What brings you here?')).toBeOnTheScreen();
});

test('requires the code for a password reset', async () => {
  await renderResetPassword('reset@example.test');

  await pressButton('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter the 6-digit code');
});

test('sends one request when the form is submitted twice', async () => {
  const device = await renderSignIn('ines@example.test');
  await fillField('Password', 'wrong password');
  device.network.injectFault(/sign-in/, 'stall');

  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  device.network.clearFaults();
  await screen.findByRole('alert');
  expect(device.network.requestLines).toEqual(['POST /v1/auth/sign-in']);
});

describe('when the keychain cannot be read', () => {
  async function renderAppWithKeychainError() {
    return renderApp(server, await createDancer(server), ({ secureStorage }) => {
      secureStorage.getItem = () => Promise.reject(new Error('Keychain is locked'));
    });
  }

  test('starts signed out', async () => {
    await renderAppWithKeychainError();

    expect(await screen.findByRole('button', { name: 'Create free account' })).toBeOnTheScreen();
  });

  test('reports the error', async () => {
    const device = await renderAppWithKeychainError();

    await waitFor(() =>
      expect(device.errorReporter.reports).toEqual([{ error: new Error('Keychain is locked') }]),
    );
  });
});
