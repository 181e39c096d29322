import type { DanceClass } from '@eightcount/contracts/classes';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { throwNotFound } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';
import type { Classes, DB } from '../../db/schema.ts';
import { formatInstant } from '../../formatInstant.ts';
import { getPhotoUrl } from '../users/photos.ts';

/** Whether dancers can find and request a class. The query must join `classes` and `instructors`. */
export const isClassListed = sql<boolean>`(classes.active and classes.hidden_at is null and classes.deleted_at is null and instructors.published)`;

export function toDanceClass(row: Selectable<Classes>): DanceClass {
  return {
    id: row.id,
    instructorId: row.instructorId,
    title: row.title,
    styleId: row.styleId,
    description: row.description,
    durationMin: row.durationMin,
    priceMinor: row.priceMinor,
    currency: row.currency,
    level: row.level,
    active: row.active,
    coverUrl: getPhotoUrl(row.coverPhotoId),
    createdAt: formatInstant(row.createdAt),
  };
}

/** Selects an instructor's classes that are not deleted, oldest first. */
export function selectOwnedClasses(
  database: Database,
  instructorId: string,
): SelectQueryBuilder<DB, 'classes', Selectable<Classes>> {
  return database
    .selectFrom('classes')
    .selectAll('classes')
    .where('classes.instructorId', '=', instructorId)
    .where('classes.deletedAt', 'is', null)
    .orderBy('classes.createdAt')
    .orderBy('classes.id');
}

export async function listOwnedClasses(database: Database, instructorId: string): Promise<DanceClass[]> {
  const rows = await selectOwnedClasses(database, instructorId).execute();
  return rows.map(toDanceClass);
}

export async function getOwnedClass(
  database: Database,
  classId: string,
  instructorId: string,
): Promise<DanceClass> {
  const row = await selectOwnedClasses(database, instructorId).where('id', '=', classId).executeTakeFirst();
  return toDanceClass(row ?? throwNotFound('Class', classId));
}
