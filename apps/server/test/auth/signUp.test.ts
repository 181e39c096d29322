import { describe, expect, test } from 'vitest';
import { signInWithPassword } from '../support/authRequests.ts';
import { startTestServer } from '../support/testServer.ts';
import { createEmail, PASSWORD, signUpUser, startSignUp, verifyCode } from '../support/userFactories.ts';

const server = await startTestServer();

function signUp(fields) {
  return server.anonymous.post('/v1/auth/sign-up', { email: createEmail(), password: PASSWORD, ...fields });
}

test('creates the account when its code is verified', async () => {
  const verification = await startSignUp(server, 'nora@example.test');

  const response = await verifyCode(server, verification);

  expect(response.body.user).toMatchObject({ email: 'nora@example.test', displayName: '', roles: [] });
});

test('refuses the password until the code is verified', async () => {
  const email = createEmail();
  await startSignUp(server, email);

  const response = await signInWithPassword(server, email);

  expect(response.body.error.code).toBe('invalid_credentials');
});

test('shows the code in the HTML part of the e-mail', async () => {
  const email = createEmail();

  const { code } = await startSignUp(server, email);

  expect(server.mailSender.listMails(email)[0].html).toContain(code);
});

test.each([
  [9, 'x', 400],
  [10, 'x', 200],
  [128, 'x', 200],
  [129, 'x', 400],
  [9, '💃', 400],
  [128, '💃', 200],
])('with a password of %i times %s, answers %i', async (length, character, expectedStatus) => {
  const response = await signUp({ password: character.repeat(length) });

  expect(response.status).toBe(expectedStatus);
});

test.each([
  '',
  'ines',
  'ines@example',
  'a@example.test,b@example.test',
  'a@example.test\nBcc: b@example.test',
])('refuses the address %j', async (email) => {
  const response = await signUp({ email });

  expect(response.body.error.code).toBe('validation_failed');
});

test.each([
  ['password of the first', 200],
  ['password of the second', 401],
])(
  'after the first of two sign-ups is verified, answers the %s with %i',
  async (password, expectedStatus) => {
    const email = createEmail();
    const firstVerification = await startSignUp(server, email, 'password of the first');
    server.clock.advance(60_000);
    await startSignUp(server, email, 'password of the second');
    await verifyCode(server, firstVerification);

    const response = await signInWithPassword(server, email, password);

    expect(response.status).toBe(expectedStatus);
  },
);

describe('with an address that has an account', () => {
  async function signUpAgain() {
    const user = await signUpUser(server);
    server.clock.advance(60_000);
    return { user, verification: await startSignUp(server, user.email, 'another password') };
  }

  test('answers as for a new address', async () => {
    const { email } = await server.signIn(createEmail());

    const response = await signUp({ email });

    expect(response.body).toEqual({ challengeId: expect.any(String) });
  });

  test('says in the e-mail that the account exists', async () => {
    const { user } = await signUpAgain();

    expect(server.mailSender.listMails(user.email).at(-1).text).toContain('account already exists');
  });

  test('signs in to that account with the code', async () => {
    const { user, verification } = await signUpAgain();

    const response = await verifyCode(server, verification);

    expect(response.body.user.id).toBe(user.id);
  });

  test('keeps the account’s password', async () => {
    const { user, verification } = await signUpAgain();

    await verifyCode(server, verification);

    const response = await signInWithPassword(server, user.email, PASSWORD);
    expect(response.status).toBe(200);
  });
});

describe('when the mail server fails', () => {
  test('answers service_unavailable', async () => {
    server.mailSender.failNextSend();

    const response = await signUp({});

    expect(response.body.error.code).toBe('service_unavailable');
  });

  test('accepts a retry at once', async () => {
    const email = createEmail();
    server.mailSender.failNextSend();
    await signUp({ email });

    const response = await signUp({ email });

    expect(response.status).toBe(200);
  });
});
