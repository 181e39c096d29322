import { idSchema, instantSchema } from '@eightcount/contracts/primitives';
import { sql, type OrderByDirection, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { PAGE_SIZE, parseCursor } from './pagination.ts';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

/** Orders `query` by an instant and an id, and limits it to the rows that `createPage` needs after `cursor`. */
export function pageByInstant<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  [instantColumn, idColumn]: [StringReference<Schema, Table>, StringReference<Schema, Table>],
  direction: OrderByDirection,
  cursor: string | undefined,
): SelectQueryBuilder<Schema, Table, Row> {
  const firstPage = query
    .orderBy(instantColumn, direction)
    .orderBy(idColumn, direction)
    .limit(PAGE_SIZE + 1);
  if (!cursor) return firstPage;

  const [instant, id] = parseCursor(cursor, sortKeySchema);
  return firstPage.where(
    sql`(${sql.ref(instantColumn)}, ${sql.ref(idColumn)})`,
    direction === 'asc' ? '>' : '<',
    sql`(${new Date(instant)}, ${id})`,
  );
}
