import type { ClassListing } from '@eightcount/contracts/catalog';
import type { Page } from '@eightcount/contracts/primitives';
import type { SelectQueryBuilder } from 'kysely';
import { ApiError, throwNotFound } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';
import { pageByInstant } from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { DB } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed } from '../classes/queries.ts';
import { listListingsById } from './classListings.ts';

const MAX_SAVED_CLASS_COUNT = 500;

interface SavedClassInput {
  actorId: string;
  classId: string;
}

function selectSavedClasses(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'savedClasses' | 'classes' | 'instructors', { classId: string; savedAt: Date }> {
  return database
    .selectFrom('savedClasses')
    .innerJoin('classes', 'classes.id', 'savedClasses.classId')
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .select(['classId', 'savedAt'])
    .where('savedClasses.userId', '=', userId)
    .where(isClassListed);
}

export async function listSavedClassIds(
  { database }: Dependencies,
  { actorId }: { actorId: string },
): Promise<string[]> {
  const rows = await selectSavedClasses(database, actorId).execute();
  return rows.map((row) => row.classId);
}

export async function listSavedClasses(
  dependencies: Dependencies,
  { actorId, cursor }: { actorId: string; cursor?: string },
): Promise<Page<ClassListing>> {
  const query = pageByInstant(
    selectSavedClasses(dependencies.database, actorId),
    ['savedAt', 'classId'],
    'desc',
    cursor,
  );
  const { items, nextCursor } = createPage(await query.execute(), (row) => [
    row.savedAt.toISOString(),
    row.classId,
  ]);
  const classIds = items.map((row) => row.classId);
  return { items: await listListingsById(dependencies, classIds), nextCursor };
}

export async function addSavedClass(
  dependencies: Dependencies,
  { actorId, classId }: SavedClassInput,
): Promise<void> {
  const [listing] = await listListingsById(dependencies, [classId]);
  if (!listing) throwNotFound('Class', classId);
  const savedIds = await listSavedClassIds(dependencies, { actorId });
  if (savedIds.length >= MAX_SAVED_CLASS_COUNT && !savedIds.includes(classId)) {
    throw new ApiError('limit_reached', `A user has at most ${MAX_SAVED_CLASS_COUNT} saved classes`);
  }

  await dependencies.database
    .insertInto('savedClasses')
    .values({ userId: actorId, classId, savedAt: dependencies.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeSavedClass(
  { database }: Dependencies,
  { actorId, classId }: SavedClassInput,
): Promise<void> {
  await database
    .deleteFrom('savedClasses')
    .where('userId', '=', actorId)
    .where('classId', '=', classId)
    .execute();
}
