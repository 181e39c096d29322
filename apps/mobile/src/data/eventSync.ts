import { EVENT_SOCKET_PATH, type SocketEvent } from '@eightcount/contracts/socketEvents';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/apiClient';
import { openSocketClient } from '../api/socketClient';
import type { Network } from '../ports/Network';
import { bookingKeys } from './bookings';
import { catalogKeys } from './catalog';
import { conversationKeys } from './conversations';
import { refreshQueries } from './queryClient';
import { slotKeys } from './slots';
import { cacheMessage, threadKeys } from './threads';

interface EventSyncOptions {
  network: Network;
  api: ApiClient;
  queryClient: QueryClient;
  userId: string;
  onConnectionChange: (isConnected: boolean) => void;
}

function applyEvent(queryClient: QueryClient, userId: string, event: SocketEvent): void {
  switch (event.type) {
    case 'booking_changed':
      return refreshQueries(
        queryClient,
        bookingKeys.all,
        slotKeys.all,
        catalogKeys.all,
        conversationKeys.lists,
      );
    case 'message_created':
      return event.message
        ? cacheMessage(queryClient, event.message)
        : refreshQueries(queryClient, threadKeys.detail(event.conversationId), conversationKeys.lists);
    case 'conversation_read':
      // The list shows the user's own read position, and a thread shows the other member's.
      return refreshQueries(
        queryClient,
        event.userId === userId ? conversationKeys.lists : conversationKeys.details,
      );
  }
}

/** Keeps the cache in step with the server's events. Returns the function that disconnects. */
export function startEventSync({
  network,
  api,
  queryClient,
  userId,
  onConnectionChange,
}: EventSyncOptions): () => void {
  const socketClient = openSocketClient<SocketEvent>(network, {
    path: EVENT_SOCKET_PATH,
    withToken: api.withAccessToken,
    onConnect() {
      onConnectionChange(true);
      // The server does not replay events, so refetch everything that one could have changed.
      refreshQueries(queryClient, bookingKeys.all, slotKeys.all, conversationKeys.all, threadKeys.all);
    },
    onFrame: (event) => applyEvent(queryClient, userId, event),
    onDisconnect: () => onConnectionChange(false),
  });

  return () => {
    socketClient.close();
    onConnectionChange(false);
  };
}
