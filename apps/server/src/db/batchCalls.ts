import DataLoader from 'dataloader';
import type { Compilable, Expression, Insertable } from 'kysely';
import pg from 'pg';
import type { Database } from './database.ts';
import { precompileQuery, type Placeholders } from './precompileQuery.ts';
import type { DB } from './schema.ts';

const DATA_EXCEPTION_CLASS = '22';

function isInvalidValueError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && Boolean(error.code?.startsWith(DATA_EXCEPTION_CLASS));
}

/**
 * Returns a function whose calls in one turn of the event loop share a call of `runBatch`, which must return one
 * output for each input, in order. Nothing is cached, and a batch starts after its calls, so no result is stale.
 */
export function batchCalls<Input, Output>(
  runBatch: (database: Database, inputs: readonly Input[]) => Promise<readonly Output[]>,
  maxBatchSize?: number,
): (database: Database, input: Input) => Promise<Output> {
  const loadersByDatabase = new WeakMap<Database, DataLoader<Input, Output>>();

  /** If PostgreSQL refuses a value, repeats each call alone, so that one user's input cannot fail another's request. */
  async function runIsolatedBatch(
    database: Database,
    inputs: readonly Input[],
  ): Promise<readonly (Output | Error)[]> {
    try {
      return await runBatch(database, inputs);
    } catch (error) {
      if (inputs.length === 1 || !isInvalidValueError(error)) throw error;
      const results = await Promise.allSettled(inputs.map((input) => runBatch(database, [input])));
      return results.flatMap<Output | Error>((result) =>
        result.status === 'fulfilled' ? result.value : (result.reason as Error),
      );
    }
  }

  function createLoader(database: Database): DataLoader<Input, Output> {
    const loader = new DataLoader((inputs: readonly Input[]) => runIsolatedBatch(database, inputs), {
      cache: false,
      maxBatchSize,
      batchScheduleFn: (startBatch) => setImmediate(startBatch),
    });
    loadersByDatabase.set(database, loader);
    return loader;
  }

  return (database, input) => (loadersByDatabase.get(database) ?? createLoader(database)).load(input);
}

/** Returns a function that finds one row by id. Concurrent lookups share a run of the query that `selectRows` builds. */
export function batchLookups<Row extends { id: string }>(
  selectRows: (database: Database, ids: Expression<readonly string[]>) => Compilable<Row>,
): (database: Database, id: string) => Promise<Row | undefined> {
  const queryRows = precompileQuery((database, { ids }: Placeholders<{ ids: readonly string[] }>) =>
    selectRows(database, ids),
  );
  return batchCalls(async (database, ids: readonly string[]) => {
    const rows = await queryRows(database, { ids });
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return ids.map((id) => rowsById.get(id));
  });
}

/**
 * Returns a function that inserts one row into `table`, in a statement that concurrent calls share.
 * It skips a row whose key exists, which would otherwise fail the other calls too.
 */
export function batchInserts<Table extends keyof DB>(
  table: Table,
): (database: Database, row: Insertable<DB[Table]>) => Promise<unknown> {
  return batchCalls(async (database, rows: readonly Insertable<DB[Table]>[]) => {
    await database
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return rows;
  });
}
