import type { ClassListing, InstructorSummary } from '@eightcount/contracts/catalog';
import { sql, type Selectable } from 'kysely';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Instructors, Users } from '../../db/schema.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatInstant } from '../../formatInstant.ts';
import { isClassListed, toDanceClass } from '../classes/queries.ts';
import { getRatingAvg } from '../instructors/queries.ts';
import { getPhotoUrl } from '../users/photos.ts';
import { currentScheduleVersion, updateNextStarts } from './nextStarts.ts';

type InstructorSummaryRow = Pick<
  Selectable<Instructors>,
  'userId' | 'studioName' | 'timeZone' | 'ratingSum' | 'ratingCount'
> &
  Pick<Selectable<Users>, 'displayName' | 'photoId'>;

interface ListingFilter {
  classIds?: string[];
  instructorId?: string;
  /** The instructor whose unlisted classes match too. */
  ownerId?: string;
}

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

const queryListings = precompileQuery((database, filter: Placeholders<ListingFilter & { now: Date }>) => {
  const { classIds, instructorId, ownerId, now } = filter;
  const isOwned = sql`(classes.instructor_id = ${ownerId} and classes.deleted_at is null)`;
  return database
    .selectFrom('classes')
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .innerJoin('users', 'users.id', 'classes.instructorId')
    .innerJoin('styles', 'styles.id', 'classes.styleId')
    .leftJoin('nextStarts', (join) =>
      join
        .onRef('nextStarts.classId', '=', 'classes.id')
        .on(sql<boolean>`${now} between computed_at and valid_until`),
    )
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
      'nextStarts.scheduleVersion as nextStartVersion',
      currentScheduleVersion.as('scheduleVersion'),
    ])
    .where((eb) => (classIds ? isAnyOf('classes.id', classIds) : eb.and({ instructorId })))
    .where(ownerId ? sql<boolean>`(${isClassListed} or ${isOwned})` : isClassListed)
    .orderBy('classes.createdAt')
    .orderBy('classes.id');
});

/** Returns the listed classes that match `filter`, oldest first. */
export async function listClassListings(
  { database, clock }: Dependencies,
  filter: ListingFilter,
): Promise<ClassListing[]> {
  const now = clock.now();
  const rows = await queryListings(database, { ...filter, now });
  const outdatedRows = rows.filter((row) => row.nextStartVersion !== row.scheduleVersion);
  const updatedStarts = await updateNextStarts(database, outdatedRows, now);
  return rows.map((row) => {
    const { startUtc } = updatedStarts.get(row.id) ?? row;
    return Object.assign(toDanceClass(row), {
      styleName: row.styleName,
      instructor: toInstructorSummary(row),
      nextStartUtc: startUtc && formatInstant(startUtc),
    });
  });
}

/** Returns the listed classes among `classIds`, in that order. */
export async function listClassListingsById(
  dependencies: Dependencies,
  classIds: string[],
): Promise<ClassListing[]> {
  if (classIds.length === 0) return [];
  const listings = await listClassListings(dependencies, { classIds });
  const listingsById = new Map(listings.map((listing) => [listing.id, listing]));
  return classIds.map((id) => listingsById.get(id)).filter((listing) => listing !== undefined);
}
