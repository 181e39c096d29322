import { expect, test } from 'vitest';
import { refreshSession, signOut } from '../support/authRequests.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

test('invalidates the access token at once', async () => {
  const dancer = await createDancer(server);

  await signOut(server, dancer.session);

  const response = await dancer.get('/v1/me');
  expect(response.body.error.code).toBe('unauthenticated');
});

test('invalidates the refresh token', async () => {
  const { session } = await createDancer(server);

  await signOut(server, session);

  const response = await refreshSession(server, session);
  expect(response.body.error.code).toBe('unauthenticated');
});

test('keeps the sessions of other devices', async () => {
  const dancer = await createDancer(server);
  const otherDevice = await server.signIn(dancer.email);

  await signOut(server, dancer.session);

  const response = await otherDevice.get('/v1/me');
  expect(response.status).toBe(200);
});

test('succeeds when it is repeated', async () => {
  const { session } = await createDancer(server);
  await signOut(server, session);

  const response = await signOut(server, session);

  expect(response.status).toBe(204);
});
