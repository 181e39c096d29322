import type { Page } from '@eightcount/contracts/primitives';
import { createSinglePage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectSavedClasses } from './savedClasses.ts';

export async function listSavedClassIds(
  { database }: Dependencies,
  { actorId }: { actorId: string },
): Promise<Page<string>> {
  const rows = await selectSavedClasses(database, actorId).execute();
  return createSinglePage(rows.map((row) => row.classId));
}
