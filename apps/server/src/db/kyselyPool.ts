import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { toCamelCaseRows } from './columnCase.ts';
import { createStatementRunner } from './preparedStatements.ts';

/** Wraps `pool` so that its queries run as prepared statements, and their rows have keys in camel case. */
export function toKyselyPool(pool: pg.Pool): PostgresPool {
  const runStatement = createStatementRunner();
  // Kysely sets up each client object that it has not seen before.
  const wrappersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    const query: unknown = async (text: string, values: unknown[]): Promise<object> => {
      const result = await runStatement(client, text, values);
      return { command: result.command, rowCount: result.rowCount, rows: toCamelCaseRows(result) };
    };
    // Kysely's other overload of `query` takes a cursor, and the dialect is configured without cursors.
    const wrapper: PostgresPoolClient = {
      query: query as PostgresPoolClient['query'],
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
    wrappersByClient.set(client, wrapper);
    return wrapper;
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    return wrappersByClient.get(client) ?? wrapClient(client);
  }

  return { connect, end: () => pool.end(), options: pool.options };
}
