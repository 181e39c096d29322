import { expect, onTestFinished, test, vi } from 'vitest';
import { startAppClient } from '../../../mobile/test/support/appClient.ts';
import { createConversation, createNumberedTexts } from '../support/messagingFactories.ts';
import { startInstance } from '../support/serverInstance.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const TIMEOUT_MS = 180_000;

function waitForSequence(client, sequence) {
  return vi.waitUntil(() => client.getThread().at(-1)?.sequence >= sequence, { timeout: TIMEOUT_MS });
}

function closeSocketsPeriodically(client, intervalMs) {
  const timer = setInterval(client.network.closeSockets, intervalMs);
  onTestFinished(() => clearInterval(timer));
}

/** Makes the server store the client's next message without the client learning of it. */
async function loseAcknowledgement({ network }) {
  const countPosts = () => network.requestLines.filter((line) => line.startsWith('POST')).length;
  const postCount = countPosts();
  network.injectFault(/^POST/, 'lose_response');
  await vi.waitUntil(() => countPosts() > postCount, { timeout: TIMEOUT_MS });
  network.clearFaults();
}

async function loadFinalThread(client, sequence) {
  await vi.waitUntil(() => client.getQueuedMessages().length === 0, { timeout: TIMEOUT_MS });
  await waitForSequence(client, sequence);
  return client.loadWholeThread();
}

function listTextsBySender(thread, sender) {
  return thread.filter((message) => message.senderId === sender.id).map((message) => message.text);
}

test(
  'delivers 1,000 messages once each, in order, despite closed sockets and a restart',
  { timeout: TIMEOUT_MS },
  async () => {
    const { dancer, instructor, conversation } = await createConversation(server);
    const dancerInstance = await startInstance(server);
    const instructorInstance = await startInstance(server);
    const dancerClient = startAppClient(dancerInstance.url, dancer, conversation);
    const instructorClient = startAppClient(instructorInstance.url, instructor, conversation);
    onTestFinished(dancerClient.stop);
    onTestFinished(instructorClient.stop);
    const texts = createNumberedTexts(500);
    closeSocketsPeriodically(dancerClient, 900);
    closeSocketsPeriodically(instructorClient, 1300);

    dancerClient.enqueueTexts(texts);
    instructorClient.enqueueTexts(texts);
    await loseAcknowledgement(dancerClient);
    await waitForSequence(dancerClient, 300);
    await instructorInstance.restart();

    const dancerThread = await loadFinalThread(dancerClient, 1000);
    expect(listTextsBySender(dancerThread, dancer)).toEqual(texts);
    expect(listTextsBySender(dancerThread, instructor)).toEqual(texts);
    expect(await loadFinalThread(instructorClient, 1000)).toEqual(dancerThread);
  },
);
