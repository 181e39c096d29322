import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';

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

interface EntryQuery {
  /** The sort key of the previous page's last entry. */
  after?: [catalogVersion: number, rank: number, classNumber: number];
  styleId?: string;
  isMatching: RawBuilder<boolean>;
}

function selectColumns({ after }: EntryQuery): RawBuilder<unknown> {
  const catalogVersion = after ? sql`${after[0]}::integer` : sql`(select version from catalog_version)`;
  return sql`select class_id, rank, class_number, ${catalogVersion} as catalog_version`;
}

/** Every page uses the ranks of the first page's catalog version, so that none repeats or skips a class. */
function isAfterPreviousPage({ after }: EntryQuery): RawBuilder<boolean> {
  if (!after) return sql`replaced_version is null`;
  const [catalogVersion, rank, classNumber] = after;
  return sql`
    created_version <= ${catalogVersion} and (replaced_version is null or replaced_version > ${catalogVersion})
    and (rank, class_number) < (${rank}, ${classNumber})
  `;
}

/** Tests at most `rowCount` entries in the order of a rank index. Fast if many classes match. */
async function scanTopEntries(
  database: Database,
  query: EntryQuery,
  rowCount: number,
): Promise<RankedEntry[]> {
  const hasStyle = query.styleId ? sql`style_id = ${query.styleId}` : sql`true`;
  // The outer query keeps the subquery's order. Repeating `order by` would hide its limit from the subquery's plan.
  const { rows } = await sql<RankedEntry>`
    ${selectColumns(query)} from (
      select * from catalog_entries where is_listed and ${hasStyle} and ${isAfterPreviousPage(query)}
      ${RANK_ORDER} limit ${rowCount}
    ) as top_entries
    where ${query.isMatching} limit ${PAGE_SIZE + 1}
  `.execute(database);
  return rows;
}

/** Finds every match through the filter indexes. Fast if few classes match. */
async function sortMatchingEntries(database: Database, query: EntryQuery): Promise<RankedEntry[]> {
  // `materialized` keeps PostgreSQL from scanning the rank index instead.
  const { rows } = await sql<RankedEntry>`
    with matches as materialized (
      select class_id, rank, class_number from catalog_entries
      where ${query.isMatching} and ${isAfterPreviousPage(query)}
    )
    ${selectColumns(query)} from matches ${RANK_ORDER} limit ${PAGE_SIZE + 1}
  `.execute(database);
  return rows;
}

/**
 * Returns the entries that `createPage` needs. The short scan measures how many classes match, which the
 * planner can only estimate: for two common words that never occur together, it would scan the whole rank index.
 */
export async function listRankedEntries(database: Database, query: EntryQuery): Promise<RankedEntry[]> {
  let entries = await scanTopEntries(database, query, SHORT_SCAN_ROW_COUNT);
  if (entries.length >= MIN_MATCH_COUNT_FOR_LONG_SCAN && entries.length <= PAGE_SIZE) {
    entries = await scanTopEntries(database, query, LONG_SCAN_ROW_COUNT);
  }
  return entries.length > PAGE_SIZE ? entries : sortMatchingEntries(database, query);
}
