import pg from 'pg';

/** Bounds the memory that each connection holds in PostgreSQL. Further statements are parsed on each call. */
const MAX_STATEMENT_COUNT = 500;
/** A statement with more parameters has a list of variable length, so its text seldom repeats. */
const MAX_PARAMETER_COUNT = 32;

type StatementRunner = (
  client: pg.PoolClient,
  text: string,
  values: unknown[],
) => Promise<pg.QueryArrayResult>;

/** Returns whether a migration has changed the result columns of a prepared statement, such as a `select *`. */
function isOutdatedStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** Returns a function that makes each connection parse a parameterized statement once, and then reuse its plan. */
export function createStatementRunner(): StatementRunner {
  const namesByText = new Map<string, string>();
  let nameCount = 0;

  function findStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;
    const knownName = namesByText.get(text);
    if (knownName || namesByText.size >= MAX_STATEMENT_COUNT) return knownName;

    const name = `statement_${nameCount++}`;
    namesByText.set(text, name);
    return name;
  }

  return async (client, text, values) => {
    const name = findStatementName(text, values.length);
    try {
      return await client.query({ name, text, rowMode: 'array' }, values);
    } catch (error) {
      if (!isOutdatedStatementError(error)) throw error;
      // Under new names, every connection prepares its statements again.
      namesByText.clear();
      // The retry fails only inside a transaction, which the first error has aborted.
      return client.query({ text, rowMode: 'array' }, values).catch(() => Promise.reject(error));
    }
  };
}
