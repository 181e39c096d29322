import { EVENT_SOCKET_PATH } from '@eightcount/contracts/socketEvents';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Opens the user's event socket, and resolves once the server has accepted it. */
export async function openSessionSocket(serverUrl, user) {
  const socket = new WebSocket(serverUrl + EVENT_SOCKET_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token: await user.getAccessToken() }));
  await once(socket, 'message');
  return { socket, closeCode: once(socket, 'close').then(([code]) => code) };
}
