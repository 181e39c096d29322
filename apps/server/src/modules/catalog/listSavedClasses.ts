import type { ClassListing } from '@eightcount/contracts/catalog';
import type { Page } from '@eightcount/contracts/primitives';
import { pageByInstant, parsePagePosition } from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listClassListingsById } from './classListings.ts';
import { selectSavedClasses } from './savedClasses.ts';

export async function listSavedClasses(
  dependencies: Dependencies,
  { actorId, cursor }: { actorId: string; cursor?: string },
): Promise<Page<ClassListing>> {
  const query = pageByInstant(
    selectSavedClasses(dependencies.database, actorId),
    ['savedAt', 'classId'],
    'desc',
    parsePagePosition(cursor),
  );
  const { items, nextCursor } = createPage(await query.execute(), (row) => [
    row.savedAt.toISOString(),
    row.classId,
  ]);
  const classIds = items.map((row) => row.classId);
  return { items: await listClassListingsById(dependencies, classIds), nextCursor };
}
