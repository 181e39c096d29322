import type { PushPayload } from '@eightcount/contracts/pushPayloads';

/** Shows nothing, and lets the app handle `data` in the background. */
interface BackgroundPush {
  token: string;
  data: PushPayload;
}

export interface AlertPush extends BackgroundPush {
  title: string;
  body: string;
}

export type Push = AlertPush | BackgroundPush;

export interface PushSender {
  /** Resolves to `unregistered` if the push service no longer knows `push.token`. */
  send(push: Push): Promise<'sent' | 'unregistered'>;
}
