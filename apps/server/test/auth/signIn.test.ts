import { describe, expect, test } from 'vitest';
import { listConcurrentStatuses, signInWithPassword } from '../support/authRequests.ts';
import { holdLock, waitForBlockedQueries } from '../support/databaseLocks.ts';
import { startTestServer } from '../support/testServer.ts';
import { createEmail, signUpUser, startSignUp, verifyCode } from '../support/userFactories.ts';

const server = await startTestServer();

function sendWrongPasswords(email, attemptCount) {
  return listConcurrentStatuses(attemptCount, () => signInWithPassword(server, email, 'wrong password'));
}

test('ignores letter case and surrounding spaces in the address', async () => {
  const user = await signUpUser(server, 'ines@example.test');

  const response = await signInWithPassword(server, 'Ines@Example.test ');

  expect(response.body.user.id).toBe(user.id);
});

test.each([
  [' Pasodoble 1234 ', 200],
  ['Pasodoble 1234', 401],
  [' pasodoble 1234 ', 401],
])('for the password " Pasodoble 1234 ", answers %j with %i', async (password, expectedStatus) => {
  const email = createEmail();
  await verifyCode(server, await startSignUp(server, email, ' Pasodoble 1234 '));

  const response = await signInWithPassword(server, email, password);

  expect(response.status).toBe(expectedStatus);
});

test('answers a wrong password and an unknown address alike', async () => {
  const { email } = await signUpUser(server);

  const wrongPasswordResponse = await signInWithPassword(server, email, 'wrong password');
  const unknownAddressResponse = await signInWithPassword(server, createEmail());

  const expectedBody = { error: { code: 'invalid_credentials', message: 'email or password is wrong' } };
  expect([wrongPasswordResponse.body, unknownAddressResponse.body]).toEqual([expectedBody, expectedBody]);
});

test('refuses a password that is replaced while it is being verified', async () => {
  const user = await signUpUser(server);
  const commitReplacement = await holdLock(
    server.databaseUrl,
    `update credentials set password_hash = 'replaced'
     where user_id = (select id from users where id = $1 for no key update)`,
    [user.id],
  );
  const responsePromise = signInWithPassword(server, user.email);
  await waitForBlockedQueries(server.database);

  await commitReplacement();

  expect((await responsePromise).body.error.code).toBe('invalid_credentials');
});

describe('the limit on wrong passwords', () => {
  test.each([
    [9, 0, 200],
    [10, 0, 429],
    [10, 899_999, 429],
    [10, 900_000, 200],
  ])(
    'after %i wrong ones and %i ms, answers the right one with %i',
    async (attemptCount, elapsedMs, expectedStatus) => {
      const { email } = await signUpUser(server);
      await sendWrongPasswords(email, attemptCount);
      server.clock.advance(elapsedMs);

      const response = await signInWithPassword(server, email);

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('holds for concurrent attempts on an address without an account', async () => {
    const statuses = await sendWrongPasswords(createEmail(), 12);

    expect(statuses).toEqual([401, 401, 401, 401, 401, 401, 401, 401, 401, 401, 429, 429]);
  });

  test('ends when the clock is set back by a month', async () => {
    const { email } = await signUpUser(server);
    await sendWrongPasswords(email, 10);
    server.clock.freeze('2026-12-12T14:00:00Z');

    const response = await signInWithPassword(server, email);

    expect(response.status).toBe(200);
  });

  test('does not count right passwords', async () => {
    const { email } = await signUpUser(server);
    await listConcurrentStatuses(10, () => signInWithPassword(server, email));

    const response = await signInWithPassword(server, email);

    expect(response.status).toBe(200);
  });
});
