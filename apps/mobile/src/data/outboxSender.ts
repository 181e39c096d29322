import type { Message } from '@eightcount/contracts/messaging';
import { hasErrorCode, isTransientError, RequestError } from '@eightcount/contracts/requestError';
import { routes } from '@eightcount/contracts/routes';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/apiClient';
import { getBackoffDelayMs } from '../api/backoff';
import { markMessageRefused, removeQueuedMessage, type OutboxStore, type QueuedMessage } from './outboxStore';
import { cacheMessage } from './threads';

/** Returns whether the server refused the message itself, so that sending it again would not help. */
function isRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError &&
    !isTransientError(error) &&
    !hasErrorCode(error, 'rate_limited', 'unauthenticated')
  );
}

async function postMessage(
  api: ApiClient,
  { destination, clientMessageId, text, attachment }: QueuedMessage,
): Promise<Message> {
  const { conversationId, ...pair } = destination;
  const id = conversationId ?? (await api.request(routes.startConversation, { body: pair })).id;
  return api.request(routes.sendMessage, { params: { id }, body: { clientMessageId, text, attachment } });
}

/**
 * Sends the queued messages one at a time, each until the server stores or refuses it. The server deduplicates on
 * `clientMessageId`, so a repeated request is harmless. Returns the function that stops sending.
 */
export function startOutboxSender(api: ApiClient, queryClient: QueryClient, store: OutboxStore): () => void {
  let isSending = false;
  let isStopped = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns false if `queuedMessage` needs another attempt. */
  async function attemptSend(queuedMessage: QueuedMessage): Promise<boolean> {
    // After a stop, a later sign-in may own the stored outbox, and a write here would overwrite it.
    try {
      const message = await postMessage(api, queuedMessage);
      if (isStopped) return false;
      cacheMessage(queryClient, message);
      removeQueuedMessage(store, queuedMessage);
    } catch (error) {
      if (isStopped || !isRefusal(error)) return false;
      markMessageRefused(store, queuedMessage, error.code);
    }
    return true;
  }

  async function sendNextMessage(): Promise<void> {
    const queuedMessage = store.getState().messages.find(({ refusalCode }) => refusalCode === null);
    if (isSending || !queuedMessage) return;

    clearTimeout(retryTimer);
    isSending = true;
    const isSettled = await attemptSend(queuedMessage);
    isSending = false;

    if (isSettled) {
      retryCount = 0;
      void sendNextMessage();
    } else if (!isStopped) {
      retryTimer = setTimeout(() => void sendNextMessage(), getBackoffDelayMs(retryCount++));
    }
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.messages !== previousState.messages) void sendNextMessage();
  });
  void sendNextMessage();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
