import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';

export interface EntryUpdate {
  classId: string;
  rank: number;
  languages: string[];
  startQuarterHours: string;
  searchTerms: string[];
}

/** Returns the next catalog version. Its row lock serializes all refreshes, so versions commit in order. */
export async function incrementCatalogVersion(transaction: Transaction): Promise<number> {
  const { version } = await transaction
    .updateTable('catalogVersion')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

/** Writes the filter columns to all entries of a class. If the rank differs, replaces the current entry. */
export async function updateEntries(
  transaction: Transaction,
  { classId, rank, searchTerms, ...columns }: EntryUpdate,
  { version, now }: { version: number; now: Date },
): Promise<void> {
  const entries = await transaction
    .updateTable('catalogEntries')
    .set({ ...columns, searchTerms: sql`array_to_tsvector(${searchTerms})` })
    .where('classId', '=', classId)
    .returningAll()
    .execute();
  const currentEntry = entries.find((entry) => entry.replacedVersion === null);
  if (!currentEntry) throw new Error(`Class ${classId} has no current catalog entry`);
  if (currentEntry.rank === rank) return;

  await transaction
    .updateTable('catalogEntries')
    .set({ replacedVersion: version, replacedAt: now })
    .where('classId', '=', classId)
    .where('replacedVersion', 'is', null)
    .execute();
  await transaction
    .insertInto('catalogEntries')
    .values({ ...currentEntry, rank, createdVersion: version })
    .execute();
}
