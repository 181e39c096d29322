import type { Database } from '../../db/database.ts';
import { PAGE_SIZE } from '../../db/pagination.ts';
import { hasSeveralWords } from './buildTextQuery.ts';
import type { EntryFilter } from './entryFilter.ts';
import {
  queryTopEntries,
  scanTopEntries,
  sortMatchingEntries,
  type EntryPage,
  type RankedEntry,
} from './entryQueries.ts';

const SHORT_SCAN_ROW_COUNT = 500;
const LONG_SCAN_ROW_COUNT = 5000;
/** With this many matches in the short scan, the long scan is likely to fill a page. */
const MIN_MATCH_COUNT_FOR_LONG_SCAN = 4;
/** With this many matches in the catalog, a scan is likely to be faster than a sort. */
const MAX_MATCH_COUNT_FOR_SORT = 1000;

type EntryQuery = EntryFilter & EntryPage;

/**
 * The short scan measures how many classes match, which the planner can only estimate:
 * for common filters that never match together, it would scan the whole rank index.
 */
async function listByScanFirst(database: Database, query: EntryQuery): Promise<RankedEntry[]> {
  let entries = await scanTopEntries(database, { ...query, rowCount: SHORT_SCAN_ROW_COUNT });
  if (entries.length >= MIN_MATCH_COUNT_FOR_LONG_SCAN && entries.length <= PAGE_SIZE) {
    entries = await scanTopEntries(database, { ...query, rowCount: LONG_SCAN_ROW_COUNT });
  }
  if (entries.length > PAGE_SIZE) return entries;
  return sortMatchingEntries(database, { ...query, maxMatchCount: null });
}

async function listBySortFirst(database: Database, query: EntryQuery): Promise<RankedEntry[]> {
  const entries = await sortMatchingEntries(database, { ...query, maxMatchCount: MAX_MATCH_COUNT_FOR_SORT });
  return entries[0]?.matchCount === MAX_MATCH_COUNT_FOR_SORT ? listByScanFirst(database, query) : entries;
}

/** Returns the entries that `createPage` needs. Starts with the query that is most likely the fastest for `filter`. */
export async function listRankedEntries(
  database: Database,
  filter: EntryFilter,
  page: EntryPage,
): Promise<RankedEntry[]> {
  if (filter.textQuery === '') return [];

  const { styleId, ...otherConditions } = filter;
  if (Object.values(otherConditions).every((condition) => condition === null)) {
    return queryTopEntries(database, { ...page, styleId: styleId ?? undefined });
  }
  const query = { ...filter, ...page };
  const isSelective = filter.textQuery !== null && hasSeveralWords(filter.textQuery);
  return isSelective ? listBySortFirst(database, query) : listByScanFirst(database, query);
}
