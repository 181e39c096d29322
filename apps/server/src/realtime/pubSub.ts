import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';

/** Carries small messages between server instances through LISTEN/NOTIFY. Delivery is best effort. */
export interface PubSub {
  /** Call after the commit. The serialized message must be under 8,000 bytes. Never rejects. */
  publish(topics: string[], message: unknown): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe<Message>(topic: string, listener: (message: Message) => void): () => void;
  stop(): Promise<void>;
}

/** Receives a message when this instance's LISTEN connection is restored, after which subscribers must resynchronize. */
export const RECONNECTED_TOPIC = 'reconnected';

const CHANNEL = 'eightcount';
const RECONNECT_DELAY_MS = 500;

export async function startPubSub(databaseUrl: string, database: Database, logger: Logger): Promise<PubSub> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function logConnectionError(error: Error): void {
    logger.warn(`LISTEN connection failed: ${error.message}`);
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => {
      openConnection().then(() => emitter.emit(RECONNECTED_TOPIC), logConnectionError);
    }, RECONNECT_DELAY_MS);
  }

  async function openConnection(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', logConnectionError);
    client.once('end', scheduleReconnect);
    client.on('notification', ({ payload = '' }) => {
      const { topics, message } = JSON.parse(payload) as { topics: string[]; message: unknown };
      for (const topic of topics) emitter.emit(topic, message);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await openConnection();

  return {
    async publish(topics, message) {
      try {
        await sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ topics, message })})`.execute(database);
      } catch (error) {
        logger.warn({ err: error }, 'NOTIFY failed');
      }
    },
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    async stop() {
      clearTimeout(reconnectTimer);
      client.off('end', scheduleReconnect);
      await client.end();
    },
  };
}
