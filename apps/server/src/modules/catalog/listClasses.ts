import type { ClassListing, ClassListQuery } from '@eightcount/contracts/catalog';
import type { Page } from '@eightcount/contracts/primitives';
import { z } from 'zod';
import { createPage, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listClassListingsById } from './classListings.ts';
import { toEntryFilter } from './entryFilter.ts';
import { listRankedEntries } from './rankedEntries.ts';

const sortKeySchema = z.tuple([z.int32(), z.int32(), z.int32()]);

export async function listClasses(
  dependencies: Dependencies,
  { cursor, ...filter }: ClassListQuery,
): Promise<Page<ClassListing>> {
  const [catalogVersion, afterRank, afterClassNumber] = cursor ? parseCursor(cursor, sortKeySchema) : [];
  const entries = await listRankedEntries(dependencies.database, {
    ...(await toEntryFilter(dependencies, filter)),
    catalogVersion,
    afterRank,
    afterClassNumber,
  });
  const { items, nextCursor } = createPage(entries, (entry) => [
    entry.catalogVersion,
    entry.rank,
    entry.classNumber,
  ]);
  const classIds = items.map((entry) => entry.classId);
  return { items: await listClassListingsById(dependencies, classIds), nextCursor };
}
