import type { Logger } from 'pino';
import { connectClient } from './db/connectClient.ts';
import { createDatabase, type Database } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { startJobQueue, type JobQueue } from './jobs/jobQueue.ts';
import { startPubSub, type PubSub } from './realtime/pubSub.ts';

export interface PostgresServices {
  database: Database;
  /** The ledger has its own pool: transactions that hold a connection while they wait for it would exhaust a shared one. */
  ledgerDatabase: Database;
  jobQueue: JobQueue;
  pubSub: PubSub;
  disconnect: () => Promise<void>;
}

const DEFAULT_POOL_SIZE = 10;
const LEDGER_POOL_SIZE = 4;

/** Migrates the database at `databaseUrl` and starts everything that runs on it. */
export async function connectPostgres(
  databaseUrl: string,
  logger: Logger,
  poolSize = DEFAULT_POOL_SIZE,
): Promise<PostgresServices> {
  const client = await connectClient(databaseUrl);
  await client.end();

  const database = createDatabase(databaseUrl, poolSize, logger);
  const ledgerDatabase = createDatabase(databaseUrl, LEDGER_POOL_SIZE, logger);
  await migrateDatabase(database);
  const jobQueue = await startJobQueue(databaseUrl, logger);
  const pubSub = await startPubSub(databaseUrl, database, logger);

  async function disconnect(): Promise<void> {
    await jobQueue.stop();
    await pubSub.stop();
    await Promise.all([database.destroy(), ledgerDatabase.destroy()]);
  }

  return { database, ledgerDatabase, jobQueue, pubSub, disconnect };
}
