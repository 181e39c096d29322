import { createHash } from 'node:crypto';
import sharp from 'sharp';
import type { Dependencies } from '../../dependencies.ts';

const LIST_SIZE_PX = 480;
const PAGE_SIZE_PX = 1200;

function resizeImage(image: Buffer, sizePx: number): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

/** Stores `image` in the list and page sizes, without its metadata. Returns the content-addressed photo id. */
export async function storePhoto(
  { database, clock }: Dependencies,
  { actorId, image }: { actorId: string; image: Buffer },
): Promise<string> {
  const id = createHash('sha256').update(actorId).update(image).digest('hex');
  const [listImage, pageImage] = await Promise.all([
    resizeImage(image, LIST_SIZE_PX),
    resizeImage(image, PAGE_SIZE_PX),
  ]);
  await database
    .insertInto('photos')
    .values({ id, ownerId: actorId, listImage, pageImage, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}
