import { idSchema } from '@eightcount/contracts/primitives';
import { sql, type OrderByDirection, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';
import { PAGE_LIMIT, parseCursor } from './pagination.ts';
import type { Placeholders } from './precompileQuery.ts';

/** PostgreSQL has no year 0, and an offset could move an instant past year 9999. */
const sortKeySchema = z.tuple([z.iso.datetime().refine((instant) => !instant.startsWith('0000')), idSchema]);

/** The sort key of the previous page's last row. The first page has none. */
export interface PagePosition {
  afterInstant?: Date;
  afterId?: string;
}

export const PAGE_POSITION_SQL_TYPES = { afterInstant: 'timestamptz', afterId: 'text' } as const;

type SortColumns<Schema, Table extends keyof Schema> = [
  instant: StringReference<Schema, Table>,
  id: StringReference<Schema, Table>,
];

export function parsePagePosition(cursor: string | undefined): PagePosition {
  if (!cursor) return {};
  const [instant, afterId] = parseCursor(cursor, sortKeySchema);
  return { afterInstant: new Date(instant), afterId };
}

/** Orders `query` by an instant and an id, and limits it to the rows that `createPage` needs after the position. */
export function pageByInstant<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  [instantColumn, idColumn]: SortColumns<Schema, Table>,
  direction: OrderByDirection,
  { afterInstant, afterId }: PagePosition | Placeholders<PagePosition>,
): SelectQueryBuilder<Schema, Table, Row> {
  const firstPage = query.orderBy(instantColumn, direction).orderBy(idColumn, direction).limit(PAGE_LIMIT);
  if (!afterId) return firstPage;

  return firstPage.where(
    sql`(${sql.ref(instantColumn)}, ${sql.ref(idColumn)})`,
    direction === 'asc' ? '>' : '<',
    sql`(${afterInstant}, ${afterId})`,
  );
}
