import { expect, test } from 'vitest';
import {
  createWrongVerification,
  listConcurrentStatuses,
  NEW_PASSWORD,
  requestNextCode,
  resetPassword,
  signInWithPassword,
} from '../support/authRequests.ts';
import { startTestServer } from '../support/testServer.ts';
import { createEmail, PASSWORD, signUpUser, startSignUp } from '../support/userFactories.ts';

const server = await startTestServer();

async function createUserWithCode() {
  const user = await signUpUser(server);
  return { user, verification: await requestNextCode(server, user.email) };
}

test.each([
  [NEW_PASSWORD, 200],
  [PASSWORD, 401],
])('makes a sign-in with %j answer %i', async (password, expectedStatus) => {
  const { user, verification } = await createUserWithCode();

  await resetPassword(server, verification);

  const response = await signInWithPassword(server, user.email, password);
  expect(response.status).toBe(expectedStatus);
});

test('returns a working session', async () => {
  const { user, verification } = await createUserWithCode();

  const { body: session } = await resetPassword(server, verification);

  const response = await server.createClient(session).get('/v1/me');
  expect(response.body.id).toBe(user.id);
});

test('ends every other session', async () => {
  const { user, verification } = await createUserWithCode();

  await resetPassword(server, verification);

  const response = await user.get('/v1/me');
  expect(response.status).toBe(401);
});

test('lifts the limit on wrong passwords', async () => {
  const { user, verification } = await createUserWithCode();
  await listConcurrentStatuses(10, () => signInWithPassword(server, user.email, 'wrong password'));

  await resetPassword(server, verification);

  const response = await signInWithPassword(server, user.email, NEW_PASSWORD);
  expect(response.status).toBe(200);
});

test('refuses a wrong code', async () => {
  const { verification } = await createUserWithCode();

  const response = await resetPassword(server, createWrongVerification(verification));

  expect(response.body.error.code).toBe('invalid_code');
});

test('keeps the code usable after a password that is too short', async () => {
  const { verification } = await createUserWithCode();
  await resetPassword(server, verification, 'short');

  const response = await resetPassword(server, verification);

  expect(response.status).toBe(200);
});

test('refuses the code of a sign-up that has no account yet', async () => {
  const response = await resetPassword(server, await startSignUp(server, createEmail()));

  expect(response.body.error.code).toBe('invalid_code');
});
