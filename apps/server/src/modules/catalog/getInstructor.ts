import type { InstructorPage } from '@eightcount/contracts/catalog';
import { throwNotFound } from '../../ApiError.ts';
import { batchLookups } from '../../db/batchCalls.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listStylesById } from '../classes/styleQueries.ts';
import { listClassListings } from './classListings.ts';
import { toInstructorSummary } from './instructorSummary.ts';

const findPublishedInstructor = batchLookups((database, ids) =>
  database
    .selectFrom('instructors')
    .innerJoin('users', 'users.id', 'instructors.userId')
    .selectAll('instructors')
    .select(['users.id', 'users.displayName', 'users.photoId'])
    .where(isAnyOf('instructors.userId', ids))
    .where('instructors.published', '=', true),
);

export async function findInstructor(
  dependencies: Dependencies,
  instructorId: string,
): Promise<InstructorPage | undefined> {
  const { database } = dependencies;
  const row = await findPublishedInstructor(database, instructorId);
  if (!row) return undefined;

  const [styles, classes] = await Promise.all([
    listStylesById(database, row.styleIds),
    listClassListings(dependencies, { instructorId }),
  ]);
  return { ...toInstructorSummary(row), bio: row.bio, languages: row.languages, styles, classes };
}

export async function getInstructor(
  dependencies: Dependencies,
  { instructorId }: { instructorId: string },
): Promise<InstructorPage> {
  return (await findInstructor(dependencies, instructorId)) ?? throwNotFound('Instructor', instructorId);
}
