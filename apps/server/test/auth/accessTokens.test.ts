import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { signToken } from '../../src/signedTokens.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();
const serverWithOtherSecret = {
  ...server,
  settings: { tokenSecret: 'another-secret-of-at-least-32-characters' },
};

function getMe(accessToken) {
  return server.app.inject({ url: '/v1/me', headers: { authorization: `Bearer ${accessToken}` } });
}

test.each([
  [899_000, 200],
  [900_000, 401],
])('after %i ms answers %i', async (elapsedMs, expectedStatus) => {
  const { session } = await createDancer(server);
  server.clock.advance(elapsedMs);

  const response = await getMe(session.accessToken);

  expect(response.statusCode).toBe(expectedStatus);
});

test.each([
  ['signed with another secret', (claims) => signToken(serverWithOtherSecret, 'access', claims, 60_000)],
  ['issued for a call', (claims) => signToken(server, 'join', claims, 60_000)],
  ['without a signature', (claims) => new UnsecuredJWT(claims).encode()],
])('refuses a token %s', async (_description, createToken) => {
  const { session } = await createDancer(server);

  const response = await getMe(await createToken(decodeJwt(session.accessToken)));

  expect(response.json().error.code).toBe('unauthenticated');
});
