import type { OwnedClass } from '@eightcount/contracts/availability';
import type { Page } from '@eightcount/contracts/primitives';
import { createSinglePage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed, selectOwnedClasses, toDanceClass } from '../classes/queries.ts';
import { classRules } from './queries.ts';

export async function listMyClasses(
  { database }: Dependencies,
  { actorId }: { actorId: string },
): Promise<Page<OwnedClass>> {
  const rows = await selectOwnedClasses(database, actorId)
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .select([isClassListed.as('isListed'), classRules.as('rules')])
    .execute();
  const classes = rows.map((row) => ({
    ...toDanceClass(row),
    coverPhotoId: row.coverPhotoId,
    isListed: row.isListed,
    isHidden: row.hiddenAt !== null,
    rules: row.rules,
  }));
  return createSinglePage(classes);
}
