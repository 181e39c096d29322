import { expect, test } from 'vitest';
import { changePassword, requestNextCode, resetPassword } from '../support/authRequests.ts';
import { connectEventSocket } from '../support/eventSockets.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { signUpUser } from '../support/userFactories.ts';

const server = await startTestServer();
const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

test.each([
  ['a password reset', async (user) => resetPassword(server, await requestNextCode(server, user.email))],
  ['a password change', changePassword],
  ['account deletion', (user) => user.delete('/v1/me')],
])('%s closes the socket of another device', async (_action, sendRequest) => {
  const user = await signUpUser(server);
  const { closeCode } = await connectEventSocket(serverUrl, await server.signIn(user.email));

  await getSuccessBody(sendRequest(user));

  expect(await closeCode).toBe(4401);
});
