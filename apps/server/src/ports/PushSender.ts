export interface Push {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  /** Resolves to `unregistered` if the push service no longer knows `push.token`. */
  send(push: Push): Promise<'sent' | 'unregistered'>;
}
