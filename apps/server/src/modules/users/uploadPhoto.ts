import type { Photo } from '@eightcount/contracts/users';
import { addMs, DAY_MS } from '@eightcount/domain/durations';
import { MAX_PHOTO_COUNT_PER_DAY } from '@eightcount/domain/photoLimits';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getPhotoUrl } from './photos.ts';
import { storePhoto } from './storePhoto.ts';

async function assertBelowDailyLimit({ database, clock }: Dependencies, ownerId: string): Promise<void> {
  const recentPhotos = await database
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', addMs(clock.now(), -DAY_MS))
    .execute();
  if (recentPhotos.length >= MAX_PHOTO_COUNT_PER_DAY) {
    throw new ApiError('rate_limited', `A user uploads at most ${MAX_PHOTO_COUNT_PER_DAY} photos a day`);
  }
}

export async function uploadPhoto(
  dependencies: Dependencies,
  { actorId, image }: { actorId: string; image: unknown },
): Promise<Photo> {
  if (!Buffer.isBuffer(image)) throw new ApiError('invalid_image', 'Content-Type must be an image type');
  await assertBelowDailyLimit(dependencies, actorId);

  const id = await storePhoto(dependencies, { actorId, image });
  return { id, url: getPhotoUrl(id) };
}
