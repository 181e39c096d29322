import type { ClassListing } from '@eightcount/contracts/catalog';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import type { Dependencies } from '../../dependencies.ts';
import { isClassListed } from '../classes/queries.ts';
import { addNextStart, selectCachedListing, type CachedListing } from './cachedListings.ts';
import { rebuildListings } from './rebuildListings.ts';

export interface ListingRow {
  classId: string;
  cachedListing: CachedListing | null;
}

interface ListingFilter {
  classIds?: string[];
  instructorId?: string;
  /** The instructor whose unlisted classes match too. */
  ownerId?: string;
}

/** Returns the listings of `rows`, in that order. Rebuilds those that were not cached. */
export async function completeListings(
  database: Database,
  rows: ListingRow[],
  now: Date,
): Promise<ClassListing[]> {
  const uncachedClassIds = rows.filter((row) => !row.cachedListing).map((row) => row.classId);
  const builtListings = await rebuildListings(database, uncachedClassIds, now);
  return rows
    .map((row) => row.cachedListing ?? builtListings.get(row.classId)?.listing)
    .filter((listing) => listing !== undefined)
    .map((listing) => addNextStart(listing, now));
}

const queryListings = precompileQuery((database, filter: Placeholders<ListingFilter & { now: Date }>) => {
  const { classIds, instructorId, ownerId, now } = filter;
  const isOwned = sql`(classes.instructor_id = ${ownerId} and classes.deleted_at is null)`;
  return database
    .selectFrom('classes')
    .innerJoin('instructors', 'instructors.userId', 'classes.instructorId')
    .select(['classes.id as classId', selectCachedListing('classes.id', now).as('cachedListing')])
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
  return completeListings(database, await queryListings(database, { ...filter, now }), now);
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
