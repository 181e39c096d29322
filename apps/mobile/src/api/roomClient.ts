import { routes } from '@eightcount/contracts/routes';
import { getSignalingPath, type RoomEvent, type RoomRequest } from '@eightcount/contracts/signaling';
import type { IceServer } from '@eightcount/contracts/video';
import type { Network } from '../ports/Network';
import type { Room, RoomListener } from '../ports/Room';
import type { ApiClient } from './apiClient';
import { openSocketClient } from './socketClient';

interface RoomOptions {
  network: Network;
  api: ApiClient;
  bookingId: string;
  /** With it the client enters the call. Without it the client only observes the room. */
  clientId?: string;
}

export function openRoom({ network, api, bookingId, clientId }: RoomOptions, listener: RoomListener): Room {
  let iceServers: IceServer[] = [];
  let isReconnect = false;
  let socket = openSocket();

  function handleEvent(event: RoomEvent): void {
    if (event.type === 'peer') {
      isReconnect = true;
      listener.onPeer(event.peer, iceServers);
    } else if (event.type === 'signal') {
      listener.onSignal?.(event.signal);
    } else {
      socket.close();
      listener.onClosed(event.reason);
    }
  }

  function openSocket(): Omit<Room, 'reconnect'> {
    return openSocketClient<RoomEvent, RoomRequest>(network, {
      path: getSignalingPath(bookingId),
      // A join token is short-lived, so every attempt gets its own.
      async withToken(connect) {
        const credentials = await api.request(routes.joinLesson, { params: { id: bookingId } });
        iceServers = credentials.iceServers;
        await connect(credentials.joinToken);
      },
      onConnect: () => socket.send(clientId ? { type: 'enter', clientId, isReconnect } : { type: 'observe' }),
      onFrame: handleEvent,
      onDisconnect: listener.onDisconnected,
    });
  }

  return {
    send: (request) => socket.send(request),
    close: () => socket.close(),
    reconnect() {
      socket.close();
      socket = openSocket();
    },
  };
}
