import type { PubSub } from '../../realtime/pubSub.ts';

export function getRoomTopic(bookingId: string): string {
  return `room:${bookingId}`;
}

/** Makes the room's sockets, on every instance, read its members and their signals. Call after the commit. */
export function publishRoomChanged(pubSub: PubSub, bookingId: string): Promise<void> {
  return pubSub.publish([getRoomTopic(bookingId)], null);
}
