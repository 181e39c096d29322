import type { ClassListing, ClassListQuery } from '@eightcount/contracts/catalog';
import type { Page } from '@eightcount/contracts/primitives';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { createPage, PAGE_SIZE, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listListingsById } from './classListings.ts';
import { buildFilterCondition } from './entryFilter.ts';

/** How many entries are tested in rank order before the filter index is used instead. */
const RANK_SCAN_ROW_COUNT = 1000;

const sortKeySchema = z.tuple([z.int32(), z.int32(), z.int32()]);

const RANK_ORDER = sql`order by rank desc, class_number desc`;

interface RankedEntry {
  classId: string;
  catalogVersion: number;
  rank: number;
  classNumber: number;
}

/** Every page uses the ranks of the first page's catalog version, so that none repeats or skips a class. */
function getPagePosition(
  cursor: string | undefined,
): Record<'catalogVersion' | 'isAfterCursor', RawBuilder<unknown>> {
  if (!cursor) {
    return {
      catalogVersion: sql`(select version from catalog_version)`,
      isAfterCursor: sql`replaced_version is null`,
    };
  }
  const [version, rank, classNumber] = parseCursor(cursor, sortKeySchema);
  return {
    catalogVersion: sql`${version}::integer`,
    isAfterCursor: sql`
      created_version <= ${version} and (replaced_version is null or replaced_version > ${version})
      and (rank, class_number) < (${rank}, ${classNumber})
    `,
  };
}

async function listRankedEntries(
  dependencies: Dependencies,
  { cursor, ...filter }: ClassListQuery,
): Promise<RankedEntry[]> {
  const { catalogVersion, isAfterCursor } = getPagePosition(cursor);
  const isMatching = await buildFilterCondition(dependencies, filter);
  const columns = sql`class_id, rank, class_number, ${catalogVersion} as catalog_version`;
  const hasStyle = filter.styleId ? sql`style_id = ${filter.styleId}` : sql`true`;

  // A filter that many classes match fills a page from the top of the rank index.
  const { rows: topEntries } = await sql<RankedEntry>`
    select ${columns} from (
      select * from catalog_entries where is_listed and ${hasStyle} and ${isAfterCursor}
      ${RANK_ORDER} limit ${RANK_SCAN_ROW_COUNT}
    ) as top_entries
    where ${isMatching} ${RANK_ORDER} limit ${PAGE_SIZE + 1}
  `.execute(dependencies.database);
  if (topEntries.length > PAGE_SIZE) return topEntries;

  // Few classes match, so sorting them all is cheap. Without `materialized`, PostgreSQL would read the whole
  // rank index for two common words that never occur together.
  const { rows: entries } = await sql<RankedEntry>`
    with matches as materialized (
      select class_id, rank, class_number from catalog_entries where ${isMatching} and ${isAfterCursor}
    )
    select ${columns} from matches ${RANK_ORDER} limit ${PAGE_SIZE + 1}
  `.execute(dependencies.database);
  return entries;
}

export async function listClasses(
  dependencies: Dependencies,
  query: ClassListQuery,
): Promise<Page<ClassListing>> {
  const entries = await listRankedEntries(dependencies, query);
  const { items, nextCursor } = createPage(entries, (entry) => [
    entry.catalogVersion,
    entry.rank,
    entry.classNumber,
  ]);
  const classIds = items.map((entry) => entry.classId);
  return { items: await listListingsById(dependencies, classIds), nextCursor };
}
