import { addMs } from '@eightcount/domain/durations';
import { BOOKING_HORIZON_MS, listNextOpenSlots } from '@eightcount/domain/slots';
import type { Database } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import { listClassSchedules, type ClassSchedule } from '../bookings/classSchedule.ts';
import { toDanceClass } from '../classes/queries.ts';
import { selectListingVersion, storeListings, type CachedListing } from './cachedListings.ts';
import { toInstructorSummary } from './instructorSummary.ts';

const OPEN_SLOT_COUNT = 8;

interface BuiltListing {
  listing: CachedListing;
  version: number;
  schedule: ClassSchedule;
}

const queryClasses = precompileQuery((database, { classIds }: Placeholders<{ classIds: string[] }>) =>
  database
    .selectFrom('classes')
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
      selectListingVersion('classes.instructorId').as('version'),
    ])
    .where(isAnyOf('classes.id', classIds))
    .where('classes.deletedAt', 'is', null),
);

/** Builds and caches the listings of those of `classIds` that are not deleted. Returns them by class id. */
export async function rebuildListings(
  database: Database,
  classIds: string[],
  now: Date,
): Promise<Map<string, BuiltListing>> {
  const builtListings = new Map<string, BuiltListing>();
  if (classIds.length === 0) return builtListings;

  const rows = await queryClasses(database, { classIds });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const scope = { from: now, to: addMs(now, BOOKING_HORIZON_MS) };
  for (const schedule of await listClassSchedules(database, classIds, scope)) {
    const row = rowsById.get(schedule.id);
    if (!row) continue;
    const listing = {
      ...toDanceClass(row),
      styleName: row.styleName,
      instructor: toInstructorSummary(row),
      openStartsMs: listNextOpenSlots(schedule, OPEN_SLOT_COUNT, now).map((slot) => slot.startMs),
    };
    builtListings.set(row.id, { listing, version: row.version, schedule });
  }

  await storeListings(database, [...builtListings.values()], now);
  return builtListings;
}
