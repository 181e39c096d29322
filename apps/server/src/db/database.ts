import { Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { columnCasePlugin } from './columnCase.ts';
import { toKyselyPool } from './kyselyPool.ts';
import type { DB } from './schema.ts';

/** A connection pool or a transaction. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection has to prepare its statements again. */
const IDLE_TIMEOUT_MS = 300_000;

const typeParsers = new pg.TypeOverrides();
// The default parser would convert a date to midnight in the process's time zone.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
// V8 reads PostgreSQL's format in less than half the time of the default parser.
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });
  // Without these listeners, a connection that PostgreSQL terminates would crash the process.
  const logConnectionError = (error: Error): void =>
    logger.warn(`Database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: toKyselyPool(pool) }),
    plugins: [columnCasePlugin],
  });
}
