import { expect, test } from 'vitest';
import {
  listConcurrentStatuses,
  requestNextCode,
  signInWithPassword,
  startSignUp,
  withWrongCode,
} from '../support/authRequests.ts';
import { startTestServer } from '../support/testServer.ts';
import { createEmail, PASSWORD, signUpUser } from '../support/userFactories.ts';

const NEW_PASSWORD = 'a new long password';

const server = await startTestServer();

function resetPassword(verification, password = NEW_PASSWORD) {
  return server.anonymous.post('/v1/auth/reset-password', { ...verification, password });
}

async function createUserWithCode() {
  const user = await signUpUser(server);
  return { user, verification: await requestNextCode(server, user.email) };
}

test.each([
  [NEW_PASSWORD, 200],
  [PASSWORD, 401],
])('makes a sign-in with %j answer %i', async (password, expectedStatus) => {
  const { user, verification } = await createUserWithCode();

  await resetPassword(verification);

  const response = await signInWithPassword(server, user.email, password);
  expect(response.status).toBe(expectedStatus);
});

test('returns a working session', async () => {
  const { user, verification } = await createUserWithCode();

  const { body: session } = await resetPassword(verification);

  const response = await server.createClient(session).get('/v1/me');
  expect(response.body.id).toBe(user.id);
});

test('ends every other session', async () => {
  const { user, verification } = await createUserWithCode();

  await resetPassword(verification);

  const response = await user.get('/v1/me');
  expect(response.status).toBe(401);
});

test('lifts the limit on wrong passwords', async () => {
  const { user, verification } = await createUserWithCode();
  await listConcurrentStatuses(10, () => signInWithPassword(server, user.email, 'wrong password'));

  await resetPassword(verification);

  const response = await signInWithPassword(server, user.email, NEW_PASSWORD);
  expect(response.status).toBe(200);
});

test('refuses a wrong code', async () => {
  const { verification } = await createUserWithCode();

  const response = await resetPassword(withWrongCode(verification));

  expect(response.body.error.code).toBe('invalid_code');
});

test('keeps the code usable after a password that is too short', async () => {
  const { verification } = await createUserWithCode();
  await resetPassword(verification, 'short');

  const response = await resetPassword(verification);

  expect(response.status).toBe(200);
});

test('refuses the code of a sign-up that has no account yet', async () => {
  const response = await resetPassword(await startSignUp(server, createEmail()));

  expect(response.body.error.code).toBe('invalid_code');
});
