import type { Dependencies } from '../../dependencies.ts';
import type { SavedClassInput } from './savedClasses.ts';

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
