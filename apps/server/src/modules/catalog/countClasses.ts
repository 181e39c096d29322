import type { ClassCount, ClassFilter } from '@eightcount/contracts/catalog';
import { MAX_MATCH_COUNT } from '@eightcount/domain/catalogLimits';
import { sql } from 'kysely';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isMatching, toEntryFilter, type EntryFilter } from './entryFilter.ts';

// Without `materialized`, the limit would make PostgreSQL prefer a table scan, which is slow if nothing matches.
const queryMatchCount = precompileQuery(
  (_database, filter: Placeholders<EntryFilter>) => sql<{ count: number }>`
    with matches as materialized (select from catalog_entries where ${isMatching(filter)} and replaced_version is null)
    select count(*) from (select from matches limit ${sql.lit(MAX_MATCH_COUNT + 1)}) as first_matches
  `,
);

export async function countClasses(dependencies: Dependencies, filter: ClassFilter): Promise<ClassCount> {
  const [matches] = await queryMatchCount(dependencies.database, await toEntryFilter(dependencies, filter));
  const count = matches?.count ?? 0;
  return { count: Math.min(count, MAX_MATCH_COUNT), hasMore: count > MAX_MATCH_COUNT };
}
