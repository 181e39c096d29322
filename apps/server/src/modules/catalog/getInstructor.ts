import type { InstructorPage } from '@eightcount/contracts/catalog';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed } from '../classes/queries.ts';
import { listStylesById } from '../classes/styleQueries.ts';
import { loadClassListings, toInstructorSummary } from './classListings.ts';

export async function getInstructor(
  { database }: Dependencies,
  { instructorId }: { instructorId: string },
): Promise<InstructorPage> {
  const row = await database
    .selectFrom('instructors')
    .innerJoin('users', 'users.id', 'instructors.userId')
    .selectAll('instructors')
    .select(['users.displayName', 'users.photoId'])
    .where('instructors.userId', '=', instructorId)
    .where('instructors.published', '=', true)
    .executeTakeFirst();
  if (!row) throwNotFound('Instructor', instructorId);

  const [styles, classes] = await Promise.all([
    listStylesById(database, row.styleIds),
    loadClassListings(
      database
        .selectFrom('classes')
        .where('classes.instructorId', '=', instructorId)
        .where(isClassListed)
        .orderBy('classes.createdAt'),
    ),
  ]);
  return { ...toInstructorSummary(row), bio: row.bio, languages: row.languages, styles, classes };
}
