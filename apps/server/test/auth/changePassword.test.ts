import { expect, test } from 'vitest';
import {
  changePassword,
  listConcurrentStatuses,
  NEW_PASSWORD,
  signInWithPassword,
} from '../support/authRequests.ts';
import { holdLock, waitForBlockedQueries } from '../support/databaseLocks.ts';
import { startTestServer } from '../support/testServer.ts';
import { PASSWORD, signUpUser } from '../support/userFactories.ts';

const server = await startTestServer();

test.each([
  [NEW_PASSWORD, 200],
  [PASSWORD, 401],
])('makes a sign-in with %j answer %i', async (password, expectedStatus) => {
  const user = await signUpUser(server);

  await changePassword(user);

  const response = await signInWithPassword(server, user.email, password);
  expect(response.status).toBe(expectedStatus);
});

test('keeps the session that made the change', async () => {
  const user = await signUpUser(server);

  await changePassword(user);

  const response = await user.get('/v1/me');
  expect(response.status).toBe(200);
});

test('ends every other session', async () => {
  const user = await signUpUser(server);
  const otherDevice = await server.signIn(user.email);

  await changePassword(user);

  const response = await otherDevice.get('/v1/me');
  expect(response.status).toBe(401);
});

test.each([
  [{ currentPassword: 'wrong password' }, 'wrong_password'],
  [{ newPassword: 'short' }, 'validation_failed'],
])('refuses %j with %s', async (fields, expectedCode) => {
  const response = await changePassword(await signUpUser(server), fields);

  expect(response.body.error.code).toBe(expectedCode);
});

test('counts toward the limit on wrong passwords', async () => {
  const user = await signUpUser(server);
  await listConcurrentStatuses(10, () => changePassword(user, { currentPassword: 'wrong password' }));

  const response = await changePassword(user);

  expect(response.body.error.code).toBe('rate_limited');
});

test('is refused when its session ends while the password is being verified', async () => {
  const user = await signUpUser(server);
  const commitSessionEnd = await holdLock(
    server.databaseUrl,
    'delete from sessions where user_id = (select id from users where id = $1 for no key update)',
    [user.id],
  );
  const responsePromise = changePassword(user);
  await waitForBlockedQueries(server.database);

  await commitSessionEnd();

  expect((await responsePromise).body.error.code).toBe('unauthenticated');
});
