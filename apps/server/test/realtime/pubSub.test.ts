import { expect, onTestFinished, test } from 'vitest';
import { RECONNECTED_TOPIC, startPubSub } from '../../src/realtime/pubSub.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { terminateListenConnections } from '../support/listenConnections.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function startSubscriber(databaseUrl = server.databaseUrl) {
  const warnings = [];
  const logger = { warn: (warning) => warnings.push(warning), error() {} };
  const pubSub = await startPubSub(databaseUrl, server.database, logger);
  onTestFinished(() => pubSub.stop());
  return { ...pubSub, warnings };
}

function waitForMessage(subscriber, topic) {
  return new Promise((resolve) => subscriber.subscribe(topic, resolve));
}

/** Publishes `message` from the server, and returns it as `subscriber` receives it. */
async function exchangeMessage(subscriber, message) {
  const receivedMessage = waitForMessage(subscriber, 'lesson');
  await server.pubSub.publish(['lesson'], message);
  return receivedMessage;
}

test('delivers a message to another instance', async () => {
  const subscriber = await startSubscriber();

  expect(await exchangeMessage(subscriber, { beatIndex: 7 })).toEqual({ beatIndex: 7 });
});

test('delivers a message that is published together with an oversized one', async () => {
  const subscriber = await startSubscriber();

  void server.pubSub.publish(['lesson'], 'x'.repeat(8000));

  expect(await exchangeMessage(subscriber, 'hello')).toBe('hello');
});

test('stops calling a listener that has unsubscribed', async () => {
  const subscriber = await startSubscriber();
  const messages = [];
  const unsubscribe = subscriber.subscribe('lesson', (message) => messages.push(message));

  unsubscribe();

  await exchangeMessage(subscriber, 'hello');
  expect(messages).toEqual([]);
});

test('delivers to the next listener when one throws', async () => {
  const subscriber = await startSubscriber();
  subscriber.subscribe('lesson', () => {
    throw new Error('Listener failed');
  });

  expect(await exchangeMessage(subscriber, 'hello')).toBe('hello');
});

test('logs a message that exceeds the NOTIFY limit instead of rejecting', async () => {
  const publisher = await startSubscriber();

  await publisher.publish(['lesson'], 'x'.repeat(8000));

  expect(publisher.warnings).toMatchObject([
    { err: { message: 'payload has 8034 bytes, expected at most 7999' } },
  ]);
});

test('delivers again after PostgreSQL terminates the LISTEN connection', async () => {
  const subscriber = await startSubscriber();
  const reconnected = waitForMessage(subscriber, RECONNECTED_TOPIC);

  await terminateListenConnections(server);
  await reconnected;

  expect(await exchangeMessage(subscriber, 'hello')).toBe('hello');
});

test('delivers again after an outage in which attempts to reconnect fail', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const subscriber = await startSubscriber(proxy.url);
  const reconnected = waitForMessage(subscriber, RECONNECTED_TOPIC);
  proxy.disconnect();
  await expect.poll(() => subscriber.warnings.length).toBeGreaterThanOrEqual(4);

  proxy.restore();
  await reconnected;

  expect(await exchangeMessage(subscriber, 'hello')).toBe('hello');
});
