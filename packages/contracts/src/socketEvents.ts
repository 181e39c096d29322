import type { Message } from './messaging.ts';

export const EVENT_SOCKET_PATH = '/v1/events';

/** An event that the server sends to a user's open sockets. */
export type SocketEvent =
  | { type: 'booking_changed'; bookingId: string }
  /** `message` is null if it is too large for an event. The client then fetches it. */
  | { type: 'message_created'; conversationId: string; message: Message | null }
  | { type: 'conversation_read'; conversationId: string; userId: string };
