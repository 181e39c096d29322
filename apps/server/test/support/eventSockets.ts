import { on, once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens an event socket that has not sent a token yet, until the test ends. */
export async function openEventSocket(serverUrl, { autoPong = true } = {}) {
  const socket = new WebSocket(`${serverUrl}/v1/events`, { autoPong });
  const frames = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  return {
    closeCode,
    sendText: (text) => socket.send(text),
    sendToken: (token) => socket.send(JSON.stringify({ type: 'authenticate', token })),
    readFrame: async () => JSON.parse((await frames.next()).value[0]),
  };
}

/** Opens the user's event socket, and resolves once the server has accepted its token. */
export async function connectEventSocket(serverUrl, user, options = {}) {
  const socket = await openEventSocket(serverUrl, options);
  socket.sendToken(await user.getAccessToken());
  expect(await socket.readFrame()).toEqual({ type: 'ready' });
  return socket;
}
