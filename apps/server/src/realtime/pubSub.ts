import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { batchCalls } from '../db/batchCalls.ts';
import type { Database } from '../db/database.ts';
import { precompileQuery, type Placeholders } from '../db/precompileQuery.ts';

/** Carries small messages between server instances through LISTEN/NOTIFY. Delivery is best effort. */
export interface PubSub {
  /** Call after the commit. The serialized message must be under 8,000 bytes. Never rejects. */
  publish(topics: string[], message: unknown): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe<Message>(topic: string, listener: (message: Message) => void): () => void;
  stop(): Promise<void>;
}

interface Envelope {
  topics: string[];
  message: unknown;
}

type Listener = (message: unknown) => void;

/** Receives a message when this instance's LISTEN connection is restored, after which subscribers must resynchronize. */
export const RECONNECTED_TOPIC = 'reconnected';

const CHANNEL = 'eightcount';
const MAX_PAYLOAD_BYTES = 7999;
const RECONNECT_DELAY_MS = 500;
const CLIENT_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 5000,
  query_timeout: 5000,
  // The connection sends nothing, so only keep-alive probes detect a dead peer. By default they start after 2 hours.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

const notifyChannel = precompileQuery(
  (_database, { payloads }: Placeholders<{ payloads: readonly string[] }>) =>
    sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`,
);

/** Concurrent calls share a commit, which takes a server-wide lock. */
const notifyInBatch = batchCalls((database, payloads: readonly string[]) =>
  notifyChannel(database, { payloads }),
);

async function sendNotify(database: Database, payload: string): Promise<void> {
  const byteCount = Buffer.byteLength(payload);
  // PostgreSQL would refuse the whole batch.
  if (byteCount > MAX_PAYLOAD_BYTES) {
    throw new RangeError(`payload has ${byteCount} bytes, expected at most ${MAX_PAYLOAD_BYTES}`);
  }
  await notifyInBatch(database, payload);
}

export async function startPubSub(databaseUrl: string, database: Database, logger: Logger): Promise<PubSub> {
  const listenersByTopic = new Map<string, Set<Listener>>();
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function dispatchMessage({ topics, message }: Envelope): void {
    for (const listener of topics.flatMap((topic) => [...(listenersByTopic.get(topic) ?? [])])) {
      try {
        listener(message);
      } catch (error) {
        logger.error({ err: error }, 'Subscriber failed');
      }
    }
  }

  function logConnectionError(error: unknown): void {
    logger.warn(`LISTEN connection failed: ${String(error)}`);
  }

  async function openConnection(): Promise<void> {
    client = new pg.Client({ ...CLIENT_OPTIONS, connectionString: databaseUrl });
    client.on('error', logConnectionError);
    client.once('end', scheduleReconnect);
    client.on('notification', ({ payload = '' }) => dispatchMessage(JSON.parse(payload) as Envelope));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async function reconnect(): Promise<void> {
    try {
      await openConnection();
      dispatchMessage({ topics: [RECONNECTED_TOPIC], message: null });
    } catch (error) {
      logConnectionError(error);
      // A standby refuses LISTEN but keeps the connection open. Its `end` event schedules the next attempt.
      await client.end();
    }
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => void reconnect(), RECONNECT_DELAY_MS);
  }

  async function stop(): Promise<void> {
    clearTimeout(reconnectTimer);
    client.off('end', scheduleReconnect);
    await client.end();
  }

  try {
    await openConnection();
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    async publish(topics, message) {
      try {
        await sendNotify(database, JSON.stringify({ topics, message }));
      } catch (error) {
        logger.warn({ err: error }, 'NOTIFY failed');
      }
    },
    subscribe(topic, listener) {
      const listeners = listenersByTopic.get(topic) ?? new Set();
      listenersByTopic.set(topic, listeners.add(listener as Listener));
      return () => {
        if (listeners.delete(listener as Listener) && listeners.size === 0) listenersByTopic.delete(topic);
      };
    },
    stop,
  };
}
