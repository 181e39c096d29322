import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory that each connection holds in PostgreSQL. Further statements are parsed on each call. */
const MAX_STATEMENT_COUNT = 500;
/** A statement with more parameters has a list of variable length, so its text seldom repeats. */
const MAX_PARAMETER_COUNT = 32;

/** Returns whether a migration has changed the result columns of a prepared statement, such as a `select *`. */
function isOutdatedStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** Returns a pool whose connections parse each parameterized statement once, and can then reuse its plan. */
export function addPreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  let nameCount = 0;

  function findStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${nameCount++}`);
    }
    return namesByText.get(text);
  }

  async function runQuery(client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> {
    try {
      return await client.query({ name: findStatementName(text, values.length), text, values });
    } catch (error) {
      if (!isOutdatedStatementError(error)) throw error;
      // Under new names, every connection prepares its statements again.
      namesByText.clear();
      // The retry fails only inside a transaction, which the first error has aborted.
      return client.query(text, values).catch(() => Promise.reject(error));
    }
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query: unknown = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      runQuery(client, text, values);
    // Kysely's other overload of `query` takes a cursor, and the dialect is configured without cursors.
    return {
      query: query as PostgresPoolClient['query'],
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
  }

  return { connect, end: () => pool.end(), options: pool.options };
}
