// The app's own outbox, socket client and thread cache, without its screens.
import { QueryObserver } from '@tanstack/react-query';
import { onTestFinished } from 'vitest';
import { createFakeNetwork } from '../../../mobile/dev/fakes/fakeNetwork.ts';
import { createFakeStorage } from '../../../mobile/dev/fakes/fakeStorage.ts';
import { createApiClient } from '../../../mobile/src/api/apiClient.ts';
import { createHttpClient } from '../../../mobile/src/api/httpClient.ts';
import { startEventSync } from '../../../mobile/src/data/eventSync.ts';
import { startOutboxSender } from '../../../mobile/src/data/outboxSender.ts';
import { createOutboxStore, enqueueDraft, saveDraft } from '../../../mobile/src/data/outboxStore.ts';
import { createQueryClient } from '../../../mobile/src/data/queryClient.ts';
import { getOldestSequence } from '../../../mobile/src/data/threadMessages.ts';
import { createThreadQueryOptions, loadOlderMessages } from '../../../mobile/src/data/threads.ts';

/** Connects `user` to `serverUrl` with the thread of `conversation` open, until the test ends. */
export function startAppClient(serverUrl, user, { id: conversationId, dancerId, instructorId }) {
  const network = createFakeNetwork(serverUrl);
  const httpClient = createHttpClient(network, () => {});
  const api = createApiClient(httpClient, { getSession: () => user.session });
  const queryClient = createQueryClient();
  const outboxStore = createOutboxStore(createFakeStorage(), user.id);
  const threadObserver = new QueryObserver(queryClient, createThreadQueryOptions(api, conversationId));
  const getThread = () => threadObserver.getCurrentResult().data ?? [];

  onTestFinished(threadObserver.subscribe(() => {}));
  onTestFinished(startEventSync({ network, api, queryClient, userId: user.id, onConnectionChange() {} }));
  onTestFinished(startOutboxSender(api, queryClient, outboxStore));

  return {
    network,
    getThread,
    getQueuedMessages: () => outboxStore.getState().messages,
    enqueueTexts(texts) {
      const destination = { conversationId, dancerId, instructorId };
      for (const text of texts) {
        saveDraft(outboxStore, destination, { text });
        enqueueDraft(outboxStore, destination);
      }
    },
    /** Pages back to the first message, as scrolling up does. */
    async loadWholeThread() {
      while (getOldestSequence(getThread()) > 1) await loadOlderMessages(api, queryClient, conversationId);
      return getThread();
    },
  };
}
