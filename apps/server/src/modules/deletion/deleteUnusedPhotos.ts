import { addMs } from '@eightcount/domain/durations';
import { UNUSED_PHOTO_LIFETIME_MS } from '@eightcount/domain/photoLimits';
import type { Dependencies } from '../../dependencies.ts';

/** Deletes the photos that no profile or class shows. A recent upload stays, because its form may still be open. */
export async function deleteUnusedPhotos({ database, clock }: Dependencies): Promise<void> {
  await database
    .deleteFrom('photos')
    .where('createdAt', '<=', addMs(clock.now(), -UNUSED_PHOTO_LIFETIME_MS))
    .where((eb) => eb.not(eb.exists(eb.selectFrom('users').whereRef('photoId', '=', 'photos.id'))))
    .where((eb) => eb.not(eb.exists(eb.selectFrom('classes').whereRef('coverPhotoId', '=', 'photos.id'))))
    .execute();
}
