import type { ClassListing, InstructorSummary } from '@eightcount/contracts/catalog';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { DB, Instructors, Users } from '../../db/schema.ts';
import { toDanceClass } from '../classes/queries.ts';
import { getRatingAvg } from '../instructors/queries.ts';
import { getPhotoUrl } from '../users/photos.ts';

type InstructorSummaryRow = Pick<
  Selectable<Instructors>,
  'userId' | 'studioName' | 'timeZone' | 'ratingSum' | 'ratingCount'
> &
  Pick<Selectable<Users>, 'displayName' | 'photoId'>;

export function toInstructorSummary(row: InstructorSummaryRow): InstructorSummary {
  return {
    id: row.userId,
    displayName: row.displayName,
    photoUrl: getPhotoUrl(row.photoId),
    studioName: row.studioName,
    timeZone: row.timeZone,
    ratingAvg: getRatingAvg(row),
    ratingCount: row.ratingCount,
  };
}

/** Runs `query` with the joins that a listing needs. Its conditions may refer to `instructors`. */
export async function loadClassListings(
  query: SelectQueryBuilder<DB, 'classes', object>,
): Promise<ClassListing[]> {
  const rows = await query
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .innerJoin('users', 'users.id', 'classes.instructorId')
    .innerJoin('styles', 'styles.id', 'classes.styleId')
    .selectAll('classes')
    .select([
      'styles.name as styleName',
      'users.displayName',
      'users.photoId',
      'instructors.userId',
      'instructors.studioName',
      'instructors.timeZone',
      'instructors.ratingSum',
      'instructors.ratingCount',
    ])
    .execute();
  return rows.map((row) => ({
    ...toDanceClass(row),
    styleName: row.styleName,
    nextStartUtc: null,
    instructor: toInstructorSummary(row),
  }));
}
