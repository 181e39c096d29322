import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { PAGE_LIMIT, PAGE_SIZE } from '../../db/pagination.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import { hasStyle, isMatching, type EntryFilter } from './entryFilter.ts';

const SHORT_SCAN_ROW_COUNT = 500;
const LONG_SCAN_ROW_COUNT = 5000;
/** With this many matches in the short scan, the long scan is likely to fill a page. */
const MIN_MATCH_COUNT_FOR_LONG_SCAN = 4;

const RANK_ORDER = sql`order by rank desc, class_number desc`;

interface RankedEntry {
  classId: string;
  catalogVersion: number;
  rank: number;
  classNumber: number;
}

/** The optional fields are the sort key of the previous page's last entry. */
interface EntryQuery extends EntryFilter {
  catalogVersion?: number;
  afterRank?: number;
  afterClassNumber?: number;
}

function selectColumns({ catalogVersion }: Placeholders<EntryQuery>): RawBuilder<unknown> {
  const version = catalogVersion ?? sql`(select version from catalog_version)`;
  return sql`select class_id, rank, class_number, ${version}::integer as catalog_version`;
}

/** Every page uses the ranks of the first page's catalog version, so that none repeats or skips a class. */
function isAfterPreviousPage({
  catalogVersion,
  afterRank,
  afterClassNumber,
}: Placeholders<EntryQuery>): RawBuilder<boolean> {
  if (!catalogVersion) return sql`replaced_version is null`;
  return sql`
    created_version <= ${catalogVersion} and (replaced_version is null or replaced_version > ${catalogVersion})
    and (rank, class_number) < (${afterRank}, ${afterClassNumber})
  `;
}

/** Tests at most `rowCount` entries in the order of a rank index. Fast if many classes match. */
const scanTopEntries = precompileQuery(
  // The outer query keeps the subquery's order. Repeating `order by` would hide its limit from the subquery's plan.
  (_database, query: Placeholders<EntryQuery & { rowCount: number }>) => sql<RankedEntry>`
    ${selectColumns(query)}
    from (
      select * from catalog_entries where is_listed and ${hasStyle(query)} and ${isAfterPreviousPage(query)}
      ${RANK_ORDER} limit ${query.rowCount}
    ) as top_entries
    where ${isMatching(query)} limit ${PAGE_LIMIT}
  `,
);

/** Finds every match through the filter indexes. Fast if few classes match. */
const sortMatchingEntries = precompileQuery(
  // `materialized` keeps PostgreSQL from scanning the rank index instead.
  (_database, query: Placeholders<EntryQuery>) => sql<RankedEntry>`
    with matches as materialized (
      select class_id, rank, class_number from catalog_entries
      where ${isMatching(query)} and ${isAfterPreviousPage(query)}
    )
    ${selectColumns(query)} from matches ${RANK_ORDER} limit ${PAGE_LIMIT}
  `,
);

/**
 * Returns the entries that `createPage` needs. The short scan measures how many classes match, which the
 * planner can only estimate: for two common words that never occur together, it would scan the whole rank index.
 */
export async function listRankedEntries(database: Database, query: EntryQuery): Promise<RankedEntry[]> {
  let entries = await scanTopEntries(database, { ...query, rowCount: SHORT_SCAN_ROW_COUNT });
  if (entries.length >= MIN_MATCH_COUNT_FOR_LONG_SCAN && entries.length <= PAGE_SIZE) {
    entries = await scanTopEntries(database, { ...query, rowCount: LONG_SCAN_ROW_COUNT });
  }
  return entries.length > PAGE_SIZE ? entries : sortMatchingEntries(database, query);
}
