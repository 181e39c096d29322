import { MAX_PHOTO_PIXEL_COUNT } from '@eightcount/domain/photoLimits';
import sharp from 'sharp';
import { ApiError } from '../../ApiError.ts';

const SIGNATURE_BYTES = 12;

/** The first bytes of each accepted format, in hexadecimal. */
const SIGNATURE_PATTERNS = { jpeg: /^ffd8ff/, png: /^89504e470d0a1a0a/, webp: /^52494646.{8}57454250/ };

// Check before sharp reads the image, so that its SVG and other decoders never see user input.
function assertAcceptedFormat(image: Buffer): void {
  const signature = image.toString('hex', 0, SIGNATURE_BYTES);
  if (!Object.values(SIGNATURE_PATTERNS).some((pattern) => pattern.test(signature))) {
    throw new ApiError('invalid_image', 'The image is not a JPEG, PNG or WebP file');
  }
}

/** Returns `image` as an upright WebP without metadata, at most `sizePx` wide and high. */
export async function resizeImage(image: Buffer, sizePx: number): Promise<Buffer> {
  assertAcceptedFormat(image);
  try {
    // Some phone cameras write JPEG files that decode with warnings.
    return await sharp(image, { failOn: 'error', limitInputPixels: MAX_PHOTO_PIXEL_COUNT })
      .autoOrient()
      .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch {
    throw new ApiError(
      'invalid_image',
      `The image is corrupt or has more than ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
}
