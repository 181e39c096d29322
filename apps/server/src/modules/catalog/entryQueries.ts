// Each query returns the entries that `createPage` needs, by another access path.
import { sql, type RawBuilder } from 'kysely';
import { PAGE_LIMIT } from '../../db/pagination.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import { hideValue } from '../../db/stablePlans.ts';
import { selectCachedListing } from './cachedListings.ts';
import type { ListingRow } from './classListings.ts';
import { hasStyle, isMatching, type EntryFilter } from './entryFilter.ts';

const RANK_ORDER = sql`order by rank desc, class_number desc`;

export interface RankedEntry extends ListingRow {
  catalogVersion: number;
  rank: number;
  classNumber: number;
}

/** The optional fields are the sort key of the previous page's last entry. */
export interface EntryPage {
  now: Date;
  catalogVersion?: number;
  afterRank?: number;
  afterClassNumber?: number;
}

/** Selects a `RankedEntry` from the relation `entries`. */
function selectColumns({ catalogVersion, now }: Placeholders<EntryPage>): RawBuilder<unknown> {
  const version = catalogVersion ?? sql`(select version from catalog_version)`;
  return sql`
    select class_id, rank, class_number, ${version}::integer as catalog_version,
      ${selectCachedListing('entries.classId', now)} as cached_listing
  `;
}

/** Every page uses the ranks of the first page's catalog version, so that none repeats or skips a class. */
function isAfterPreviousPage({
  catalogVersion,
  afterRank,
  afterClassNumber,
}: Placeholders<EntryPage>): RawBuilder<boolean> {
  if (!catalogVersion) return sql`replaced_version is null`;
  const version = hideValue(catalogVersion, 'integer');
  return sql`
    created_version <= ${version} and (replaced_version is null or replaced_version > ${version})
    and (rank, class_number) < (${hideValue(afterRank, 'integer')}, ${afterClassNumber})
  `;
}

/** Reads the page from a rank index. For Browse without a search or filters. */
export const queryTopEntries = precompileQuery(
  (_database, query: Placeholders<EntryPage & { styleId?: string }>) => sql<RankedEntry>`
    ${selectColumns(query)} from catalog_entries as entries
    where is_listed and ${isAfterPreviousPage(query)}
      and ${query.styleId ? sql`style_id = ${hideValue(query.styleId, 'text')}` : sql.lit(true)}
    ${RANK_ORDER} limit ${PAGE_LIMIT}
  `,
);

/** Tests at most `rowCount` entries in the order of a rank index. Fast if many classes match. */
export const scanTopEntries = precompileQuery(
  // The outer query keeps the subquery's order. Repeating `order by` would hide its limit from the subquery's plan.
  (_database, query: Placeholders<EntryPage & EntryFilter & { rowCount: number }>) => sql<RankedEntry>`
    ${selectColumns(query)}
    from (
      select * from catalog_entries where is_listed and ${hasStyle(query)} and ${isAfterPreviousPage(query)}
      ${RANK_ORDER} limit ${query.rowCount}
    ) as entries
    where ${isMatching(query)} limit ${PAGE_LIMIT}
  `,
);

/**
 * Sorts the matches that the filter indexes find. Fast if few classes match.
 * If `matchCount` reaches `maxMatchCount`, further matches were left out, so the result may not be the top ones.
 */
export const sortMatchingEntries = precompileQuery(
  // `materialized` keeps the limits from making PostgreSQL scan the rank index or the table instead.
  (_database, query: Placeholders<EntryPage & EntryFilter & { maxMatchCount: number | null }>) => sql<
    RankedEntry & { matchCount: number }
  >`
    with matches as materialized (
      select class_id, rank, class_number from catalog_entries
      where ${isMatching(query)} and ${isAfterPreviousPage(query)}
    )
    ${selectColumns(query)}, match_count
    from (
      select *, count(*) over () as match_count from (select * from matches limit ${query.maxMatchCount}) as first_matches
      ${RANK_ORDER} limit ${PAGE_LIMIT}
    ) as entries
    ${RANK_ORDER}
  `,
);
