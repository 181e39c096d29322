import { createHash } from 'node:crypto';
import { LIST_PHOTO_SIZE_PX, PAGE_PHOTO_SIZE_PX } from '@eightcount/domain/photoLimits';
import type { Dependencies } from '../../dependencies.ts';
import { resizeImage } from './resizeImage.ts';

/** Stores `image` in the list and page sizes, without its metadata. Returns the content-addressed photo id. */
export async function storePhoto(
  { database, clock }: Dependencies,
  { actorId, image }: { actorId: string; image: Buffer },
): Promise<string> {
  const id = createHash('sha256').update(actorId).update(image).digest('hex');
  const pageImage = await resizeImage(image, PAGE_PHOTO_SIZE_PX);
  const listImage = await resizeImage(pageImage, LIST_PHOTO_SIZE_PX);
  await database
    .insertInto('photos')
    .values({ id, ownerId: actorId, listImage, pageImage, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ createdAt: clock.now() }))
    .execute();
  return id;
}
