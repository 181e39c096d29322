import type { AlertPush, Push, PushSender } from '../../src/ports/PushSender.ts';

export interface FakePushSender extends PushSender {
  /** Returns the visible pushes to `token`, or all of them, oldest first. */
  listPushes(token?: string): AlertPush[];
  listBackgroundPushes(token: string): Push[];
  failNextSend(token: string): void;
  /** Acts as if the app with `token` was uninstalled. */
  unregisterToken(token: string): void;
}

function isAlertPush(push: Push): push is AlertPush {
  return 'title' in push;
}

export function createFakePushSender(): FakePushSender {
  const pushes: Push[] = [];
  const failingTokens = new Set<string>();
  const unregisteredTokens = new Set<string>();
  return {
    async send(push) {
      if (failingTokens.delete(push.token)) throw new Error('Injected push failure');
      if (unregisteredTokens.has(push.token)) return 'unregistered';
      pushes.push(push);
      return 'sent';
    },
    listPushes: (token) =>
      pushes.filter(isAlertPush).filter((push) => token === undefined || push.token === token),
    listBackgroundPushes: (token) => pushes.filter((push) => push.token === token && !isAlertPush(push)),
    failNextSend: (token) => void failingTokens.add(token),
    unregisterToken: (token) => void unregisteredTokens.add(token),
  };
}
