import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { signUpUser } from '../support/userFactories.ts';

const server = await startTestServer();

function refreshSession({ refreshToken }) {
  return server.anonymous.post('/v1/auth/refresh', { refreshToken });
}

test('accepts a retry 90 seconds after a lost response', async () => {
  const { session } = await signUpUser(server);
  await refreshSession(session);
  server.clock.advance(90_000);

  const response = await refreshSession(session);

  expect(response.status).toBe(200);
});

test('ends the session when a token is replayed after its successor was used', async () => {
  const { session } = await signUpUser(server);
  const second = await refreshSession(session);
  const third = await refreshSession(second.body);

  await refreshSession(session);

  const response = await refreshSession(third.body);
  expect(response.body.error.code).toBe('unauthenticated');
});

test.each([
  ['2027-04-12T13:59:59Z', 200],
  ['2027-04-12T14:00:00Z', 401],
])('at %s, around 90 days without use, answers %i', async (now, expectedStatus) => {
  const { session } = await signUpUser(server);
  server.clock.freeze(now);

  const response = await refreshSession(session);

  expect(response.status).toBe(expectedStatus);
});
