// The app's own outbox, socket client and thread cache, without its screens, for tests of the server.
import { QueryObserver } from '@tanstack/react-query';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createApiClient } from '../../src/api/apiClient';
import { createHttpClient } from '../../src/api/httpClient';
import { startEventSync } from '../../src/data/eventSync';
import { startOutboxSender } from '../../src/data/outboxSender';
import { createOutboxStore, enqueueDraft, saveDraft } from '../../src/data/outboxStore';
import { createQueryClient } from '../../src/data/queryClient';
import { getOldestSequence } from '../../src/data/threadMessages';
import { createThreadQueryOptions, loadOlderMessages } from '../../src/data/threads';

/** Connects `user` to `serverUrl` with the thread of `conversation` open. */
export function startAppClient(serverUrl, user, { id: conversationId, dancerId, instructorId }) {
  const network = createFakeNetwork(serverUrl);
  const httpClient = createHttpClient(network, () => {});
  const api = createApiClient(httpClient, { getSession: () => user.session });
  const queryClient = createQueryClient();
  const outboxStore = createOutboxStore(createFakeStorage(), user.id);
  const threadObserver = new QueryObserver(queryClient, createThreadQueryOptions(api, conversationId));
  const getThread = () => threadObserver.getCurrentResult().data ?? [];

  const stopFunctions = [
    threadObserver.subscribe(() => {}),
    startEventSync({ network, api, queryClient, userId: user.id, onConnectionChange() {} }),
    startOutboxSender(api, queryClient, outboxStore),
  ];

  return {
    network,
    getThread,
    stop: () => stopFunctions.forEach((stop) => stop()),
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
