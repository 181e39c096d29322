import type { Insertable } from 'kysely';
import { batchCalls } from './batchCalls.ts';
import type { Database } from './database.ts';
import type { DB } from './schema.ts';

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
