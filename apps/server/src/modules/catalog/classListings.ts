import type { ClassListing, InstructorSummary } from '@eightcount/contracts/catalog';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Instructors, Users } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed, toDanceClass } from '../classes/queries.ts';
import { getRatingAvg } from '../instructors/queries.ts';
import { getPhotoUrl } from '../users/photos.ts';
import { currentScheduleVersion, updateNextStarts } from './nextStarts.ts';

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

/** Returns the classes that meet `condition`, oldest first. It may refer to `classes` and `instructors`. */
export async function listListings(
  { database, clock }: Dependencies,
  condition: Expression<SqlBool>,
): Promise<ClassListing[]> {
  const now = clock.now();
  const isNextStartValid = sql<boolean | null>`
    next_starts.schedule_version = ${currentScheduleVersion}
    and ${now} between next_starts.computed_at and next_starts.valid_until
  `;
  const rows = await database
    .selectFrom('classes')
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .innerJoin('users', 'users.id', 'classes.instructorId')
    .innerJoin('styles', 'styles.id', 'classes.styleId')
    .leftJoin('nextStarts', 'nextStarts.classId', 'classes.id')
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
      'nextStarts.startUtc',
      isNextStartValid.as('isNextStartValid'),
    ])
    .where(condition)
    .orderBy('classes.createdAt')
    .orderBy('classes.id')
    .execute();

  const outdatedIds = rows.filter((row) => !row.isNextStartValid).map((row) => row.id);
  const updatedStarts = await updateNextStarts(database, outdatedIds, now);
  return rows.map((row) => ({
    ...toDanceClass(row),
    styleName: row.styleName,
    instructor: toInstructorSummary(row),
    nextStartUtc: (updatedStarts.get(row.id) ?? row).startUtc?.toISOString() ?? null,
  }));
}

/** Returns the listed classes among `classIds`, in that order. */
export async function listListingsById(
  dependencies: Dependencies,
  classIds: string[],
): Promise<ClassListing[]> {
  if (classIds.length === 0) return [];
  const listings = await listListings(dependencies, sql`classes.id = any(${classIds}) and ${isClassListed}`);
  return listings.sort((first, second) => classIds.indexOf(first.id) - classIds.indexOf(second.id));
}
