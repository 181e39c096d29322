import { crc32 } from 'node:zlib';
import { classListingSchema, type ClassListing } from '@eightcount/contracts/catalog';
import { addMs, HOUR_MS } from '@eightcount/domain/durations';
import { MIN_BOOKING_NOTICE_MS } from '@eightcount/domain/slots';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import { formatInstant } from '../../formatInstant.ts';

/** How long "no open slot" stays valid, although the booking horizon advances. */
const NO_SLOT_VALIDITY_MS = HOUR_MS;

const cachedListingSchema = classListingSchema.omit({ nextStartUtc: true }).extend({
  /** The earliest open slots, so that the listing stays valid when the first one is no longer bookable. */
  openStartsMs: z.array(z.int()),
});
export type CachedListing = z.infer<typeof cachedListingSchema>;

/** Makes a release ignore the rows of one whose listings have other fields. */
const FORMAT_HASH = sql.lit(crc32(JSON.stringify(z.toJSONSchema(cachedListingSchema))));

export function selectListingVersion(instructorIdColumn: string): RawBuilder<number> {
  return sql`coalesce((select version from listing_versions where instructor_id = ${sql.ref(instructorIdColumn)}), 0)`;
}

/** Selects the class's cached listing, or null unless that is valid `now`. */
export function selectCachedListing(
  classIdColumn: string,
  now: Expression<Date>,
): RawBuilder<CachedListing | null> {
  return sql`(
    select content from cached_listings
    where class_id = ${sql.ref(classIdColumn)} and format_hash = ${FORMAT_HASH}
      and ${now} between built_at and valid_until
      and version = ${selectListingVersion('cachedListings.instructorId')}
  )`;
}

const upsertListings = precompileQuery(
  // Concurrent calls lock their rows in the same order.
  (_database, { rows, now }: Placeholders<{ rows: string; now: Date }>) => sql`
    insert into cached_listings (class_id, instructor_id, version, format_hash, built_at, valid_until, content)
    select content ->> 'id' collate "C" as class_id, content ->> 'instructorId', version, ${FORMAT_HASH}, ${now}, expiry, content
    from json_to_recordset(${rows}) as listings (version integer, expiry timestamptz, content json)
    order by class_id
    on conflict (class_id) do update set (version, format_hash, built_at, valid_until, content) =
      (excluded.version, excluded.format_hash, excluded.built_at, excluded.valid_until, excluded.content)
  `,
);

function getExpiry({ openStartsMs }: CachedListing, now: Date): Date {
  const lastStartMs = openStartsMs.at(-1);
  return lastStartMs ? new Date(lastStartMs - MIN_BOOKING_NOTICE_MS) : addMs(now, NO_SLOT_VALIDITY_MS);
}

/** Each `version` must have been read before its listing's data, so that a later change invalidates the row. */
export async function storeListings(
  database: Database,
  listings: { listing: CachedListing; version: number }[],
  now: Date,
): Promise<void> {
  const rows = listings.map(({ listing, version }) => ({
    version,
    expiry: getExpiry(listing, now),
    content: listing,
  }));
  await upsertListings(database, { rows: JSON.stringify(rows), now });
}

/** Deletes an instructor's cached listings, in the lock order of `storeListings`. */
export async function deleteCachedListings(database: Database, instructorId: string): Promise<void> {
  await sql`
    delete from cached_listings where class_id in (
      select class_id from cached_listings where class_id in (select id from classes where instructor_id = ${instructorId})
      order by class_id for update
    )
  `.execute(database);
}

/** Adds `nextStartUtc` to `listing` in place, since a copy would take longer than parsing it did. */
export function addNextStart(listing: CachedListing, now: Date): ClassListing {
  const earliestStartMs = now.getTime() + MIN_BOOKING_NOTICE_MS;
  const nextStartMs = listing.openStartsMs.find((startMs) => startMs >= earliestStartMs);
  return Object.assign(listing, { nextStartUtc: nextStartMs ? formatInstant(nextStartMs) : null });
}
