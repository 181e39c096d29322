import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

function signOut({ refreshToken }) {
  return server.anonymous.post('/v1/auth/sign-out', { refreshToken });
}

test('invalidates the access token at once', async () => {
  const dancer = await createDancer(server);

  await signOut(dancer.session);

  const response = await dancer.get('/v1/me');
  expect(response.body.error.code).toBe('unauthenticated');
});

test('invalidates the refresh token', async () => {
  const { session } = await createDancer(server);

  await signOut(session);

  const response = await server.anonymous.post('/v1/auth/refresh', { refreshToken: session.refreshToken });
  expect(response.body.error.code).toBe('unauthenticated');
});

test('keeps the sessions of other devices', async () => {
  const dancer = await createDancer(server);
  const otherDevice = await server.signIn(dancer.email);

  await signOut(dancer.session);

  const response = await otherDevice.get('/v1/me');
  expect(response.status).toBe(200);
});

test('succeeds when it is repeated', async () => {
  const { session } = await createDancer(server);
  await signOut(session);

  const response = await signOut(session);

  expect(response.status).toBe(204);
});
