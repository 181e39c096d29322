import { MAX_SAVED_CLASS_COUNT } from '@eightcount/domain/catalogLimits';
import { ApiError, throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listClassListingsById } from './classListings.ts';
import { listSavedClassIds } from './listSavedClassIds.ts';
import type { SavedClassInput } from './savedClasses.ts';

export async function addSavedClass(
  dependencies: Dependencies,
  { actorId, classId }: SavedClassInput,
): Promise<void> {
  const [listing] = await listClassListingsById(dependencies, [classId]);
  if (!listing) throwNotFound('Class', classId);
  const { items: savedIds } = await listSavedClassIds(dependencies, { actorId });
  if (savedIds.length >= MAX_SAVED_CLASS_COUNT && !savedIds.includes(classId)) {
    throw new ApiError('limit_reached', `A user has at most ${MAX_SAVED_CLASS_COUNT} saved classes`);
  }

  await dependencies.database
    .insertInto('savedClasses')
    .values({ userId: actorId, classId, savedAt: dependencies.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
