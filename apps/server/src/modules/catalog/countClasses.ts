import type { ClassCount, ClassFilter } from '@eightcount/contracts/catalog';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { buildFilterCondition } from './entryFilter.ts';

const MAX_COUNT = 100;

export async function countClasses(dependencies: Dependencies, filter: ClassFilter): Promise<ClassCount> {
  const isMatching = await buildFilterCondition(dependencies, filter);
  // Without `materialized`, the limit would make PostgreSQL prefer a table scan, which is slow if nothing matches.
  const { rows } = await sql`
    with matches as materialized (select from catalog_entries where ${isMatching} and replaced_version is null)
    select from matches limit ${MAX_COUNT + 1}
  `.execute(dependencies.database);
  return { count: Math.min(rows.length, MAX_COUNT), hasMore: rows.length > MAX_COUNT };
}
