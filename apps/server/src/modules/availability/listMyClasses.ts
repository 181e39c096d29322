import type { OwnedClass } from '@eightcount/contracts/availability';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed, selectOwnedClasses, toDanceClass } from '../classes/queries.ts';
import { classRules } from './queries.ts';

export async function listMyClasses(
  { database }: Dependencies,
  { actorId }: { actorId: string },
): Promise<OwnedClass[]> {
  const rows = await selectOwnedClasses(database, actorId)
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .select([isClassListed.as('isListed'), classRules.as('rules')])
    .execute();
  return rows.map((row) => ({
    ...toDanceClass(row),
    coverPhotoId: row.coverPhotoId,
    isListed: row.isListed,
    isHidden: row.hiddenAt !== null,
    rules: row.rules,
  }));
}
