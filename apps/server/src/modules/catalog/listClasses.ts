import type { ClassListing, ClassListQuery } from '@eightcount/contracts/catalog';
import type { Page } from '@eightcount/contracts/primitives';
import { z } from 'zod';
import { createPage, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { completeListings } from './classListings.ts';
import { toEntryFilter } from './entryFilter.ts';
import { listRankedEntries } from './rankedEntries.ts';

const sortKeySchema = z.tuple([z.int32(), z.int32(), z.int32()]);

export async function listClasses(
  dependencies: Dependencies,
  { cursor, ...filter }: ClassListQuery,
): Promise<Page<ClassListing>> {
  const { database, clock } = dependencies;
  const [catalogVersion, afterRank, afterClassNumber] = cursor ? parseCursor(cursor, sortKeySchema) : [];
  const now = clock.now();
  const entries = await listRankedEntries(database, await toEntryFilter(dependencies, filter), {
    now,
    catalogVersion,
    afterRank,
    afterClassNumber,
  });
  const { items, nextCursor } = createPage(entries, (entry) => [
    entry.catalogVersion,
    entry.rank,
    entry.classNumber,
  ]);
  return { items: await completeListings(database, items, now), nextCursor };
}
