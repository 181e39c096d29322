import { EVENT_SOCKET_PATH, type SocketEvent } from '@eightcount/contracts/socketEvents';
import type { ControlFrame } from '@eightcount/contracts/socketProtocol';
import { ACCESS_TOKEN_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import type { WebSocket } from 'ws';
import type { Dependencies } from '../dependencies.ts';
import type { Router } from '../http/router.ts';
import { RECONNECTED_TOPIC, type PubSub } from './pubSub.ts';
import {
  addCloseListener,
  closeSocket,
  handleSocketError,
  readToken,
  sendFrame,
  startHeartbeat,
} from './sockets.ts';
import { getSessionEndedTopic, getUserTopic } from './userEvents.ts';

async function forwardUserEvents(router: Router, pubSub: PubSub, socket: WebSocket): Promise<void> {
  function subscribe<Payload>(topic: string, listener: (payload: Payload) => void): void {
    addCloseListener(socket, pubSub.subscribe(topic, listener));
  }
  const closeAsUnauthenticated = (): void => closeSocket(socket, 'unauthenticated');

  const accessToken = await readToken(socket);
  const { actorId, sessionId } = await router.authenticateToken(accessToken);
  subscribe(getSessionEndedTopic(sessionId), closeAsUnauthenticated);
  // This instance may have missed events, or the end of the session. A client that reconnects refetches.
  subscribe(RECONNECTED_TOPIC, () => closeSocket(socket, 'service_unavailable'));
  // The session may have ended between the first check and the subscription.
  await router.authenticateToken(accessToken);

  // Bounds the lifetime of a socket whose session ended without a NOTIFY, as when an instance crashes after the commit.
  const expiryTimer = setTimeout(closeAsUnauthenticated, ACCESS_TOKEN_LIFETIME_MS);
  addCloseListener(socket, () => clearTimeout(expiryTimer));

  subscribe<SocketEvent>(getUserTopic(actorId), (event) => sendFrame(socket, event));
  sendFrame<ControlFrame>(socket, { type: 'ready' });
}

/** Registers the socket on which a signed-in user receives their `SocketEvent`s. */
export function registerEventSocket(router: Router, { pubSub, errorReporter }: Dependencies): void {
  router.app.get(EVENT_SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    startHeartbeat(socket);
    forwardUserEvents(router, pubSub, socket).catch((error: unknown) =>
      handleSocketError(errorReporter, socket, error),
    );
  });
}
