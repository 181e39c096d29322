import type { Push, PushSender } from '../../src/ports/PushSender.ts';

export interface FakePushSender extends PushSender {
  /** Returns the pushes to `token`, or all of them, oldest first. */
  listPushes(token?: string): Push[];
}

export function createFakePushSender(): FakePushSender {
  const pushes: Push[] = [];
  return {
    async send(push) {
      pushes.push(push);
      return 'sent';
    },
    listPushes: (token) => pushes.filter((push) => token === undefined || push.token === token),
  };
}
