import { throwNotFound } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';

export function getPhotoUrl(photoId: string): string;
export function getPhotoUrl(photoId: string | null): string | null;
export function getPhotoUrl(photoId: string | null): string | null {
  return photoId && `/photos/${photoId}`;
}

export async function getPhotoImage(
  database: Database,
  photoId: string,
  size: 'list' | 'page',
): Promise<Buffer> {
  const row = await database
    .selectFrom('photos')
    .select(`${size}Image as image`)
    .where('id', '=', photoId)
    .executeTakeFirst();
  return row?.image ?? throwNotFound('Photo', photoId);
}

export async function assertPhotoOwner(database: Database, photoId: string, ownerId: string): Promise<void> {
  const row = await database
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (!row) throwNotFound('Photo', photoId);
}
