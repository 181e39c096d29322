import sharp from 'sharp';
import { getSuccessBody } from './httpClient.ts';

/** Returns a sharp pipeline of a plain image. */
export function createImage({ width = 64, height = 48, background = '#D4340F' } = {}) {
  return sharp({ create: { width, height, background, channels: 3 } });
}

export async function uploadImage(server, user, image, contentType = 'image/jpeg') {
  const response = await server.app.inject({
    method: 'POST',
    url: '/v1/photos',
    headers: { authorization: `Bearer ${await user.getAccessToken()}`, 'content-type': contentType },
    payload: image,
  });
  return { status: response.statusCode, body: response.json() };
}

/** Uploads a JPEG image, and returns its `id` and `url`. */
export async function createPhoto(server, user, imageFields = {}) {
  return getSuccessBody(uploadImage(server, user, await createImage(imageFields).jpeg().toBuffer()));
}
