import { expect, test } from 'vitest';
import { listConcurrentStatuses, refreshSession } from '../support/authRequests.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { signUpUser } from '../support/userFactories.ts';

const server = await startTestServer();

test('accepts a retry 90 seconds after a lost response', async () => {
  const { session } = await signUpUser(server);
  await refreshSession(server, session);
  server.clock.advance(90_000);

  const response = await refreshSession(server, session);

  expect(response.status).toBe(200);
});

test('ends the session when a token is replayed after its successor was used', async () => {
  const { session } = await signUpUser(server);
  const second = await refreshSession(server, session);
  const third = await refreshSession(server, second.body);

  await refreshSession(server, session);

  const response = await refreshSession(server, third.body);
  expect(response.body.error.code).toBe('unauthenticated');
});

test.each([
  ['2027-04-12T13:59:59Z', 200],
  ['2027-04-12T14:00:00Z', 401],
])('at %s, around 90 days without use, answers %i', async (now, expectedStatus) => {
  const { session } = await signUpUser(server);
  server.clock.freeze(now);

  const response = await refreshSession(server, session);

  expect(response.status).toBe(expectedStatus);
});

test('rotates the refresh token', async () => {
  const { session } = await signUpUser(server);

  const successor = await getSuccessBody(refreshSession(server, session));

  expect(successor.refreshToken).not.toBe(session.refreshToken);
});

test('accepts the successor that a retry issued', async () => {
  const { session } = await signUpUser(server);
  await refreshSession(server, session);
  const retry = await refreshSession(server, session);

  const response = await refreshSession(server, retry.body);

  expect(response.status).toBe(200);
});

test('accepts the first successor when its response arrives after the retry', async () => {
  const { session } = await signUpUser(server);
  const first = await refreshSession(server, session);
  await refreshSession(server, session);

  const response = await refreshSession(server, first.body);

  expect(response.status).toBe(200);
});

test('accepts three concurrent refreshes with one token', async () => {
  const { session } = await signUpUser(server);

  const statuses = await listConcurrentStatuses(3, () => refreshSession(server, session));

  expect(statuses).toEqual([200, 200, 200]);
});

test('counts the 90 days from the latest refresh', async () => {
  const { session } = await signUpUser(server);
  server.clock.freeze('2027-04-01T00:00:00Z');
  const second = await refreshSession(server, session);
  server.clock.freeze('2027-06-01T00:00:00Z');

  const response = await refreshSession(server, second.body);

  expect(response.status).toBe(200);
});

test('refuses an unknown token', async () => {
  const response = await refreshSession(server, { refreshToken: 'unknown' });

  expect(response.body.error.code).toBe('unauthenticated');
});
