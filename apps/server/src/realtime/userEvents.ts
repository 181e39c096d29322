import type { SocketEvent } from '@eightcount/contracts/socketEvents';
import type { PubSub } from './pubSub.ts';

export function getUserTopic(userId: string): string {
  return `user:${userId}`;
}

/** The topic that receives a message when the session ends. Sockets of that session must then close. */
export function getSessionEndedTopic(sessionId: string): string {
  return `session-ended:${sessionId}`;
}

/** Sends `event` to the open sockets of `userIds`, on every instance. Call after the commit. */
export function publishUserEvent(pubSub: PubSub, userIds: string[], event: SocketEvent): Promise<void> {
  return pubSub.publish(userIds.map(getUserTopic), event);
}
