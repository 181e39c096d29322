import { expect, test } from 'vitest';
import { requestNextCode } from '../support/authRequests.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { openSessionSocket } from '../support/sessionSocket.ts';
import { startTestServer } from '../support/testServer.ts';
import { PASSWORD, signUpUser } from '../support/userFactories.ts';

const NEW_PASSWORD = 'a new long password';

const server = await startTestServer();
const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

async function resetPassword(user) {
  const verification = await requestNextCode(server, user.email);
  return server.anonymous.post('/v1/auth/reset-password', { ...verification, password: NEW_PASSWORD });
}

test.each([
  ['a password reset', resetPassword],
  [
    'a password change',
    (user) => user.put('/v1/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD }),
  ],
  ['account deletion', (user) => user.delete('/v1/me')],
])('%s closes the socket of another device', async (_action, sendRequest) => {
  const user = await signUpUser(server);
  const { closeCode } = await openSessionSocket(serverUrl, await server.signIn(user.email));

  await getSuccessBody(sendRequest(user));

  expect(await closeCode).toBe(4401);
});
