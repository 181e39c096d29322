import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage, createPhoto, uploadImage } from '../support/photoFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

async function getStoredMetadata(url) {
  const response = await server.app.inject(url);
  return sharp(response.rawPayload).metadata();
}

async function uploadAsNewUser(image, contentType = 'image/jpeg') {
  return uploadImage(server, await createDancer(server), image, contentType);
}

test.each(['jpeg', 'png', 'webp'])('stores a %s image as WebP', async (format) => {
  const { body } = await uploadAsNewUser(await createImage().toFormat(format).toBuffer(), `image/${format}`);

  expect(await getStoredMetadata(body.url)).toMatchObject({ format: 'webp', width: 64, height: 48 });
});

test.each([
  ['list', 480, 320],
  ['page', 1200, 800],
])('stores the %s size as %i × %i', async (size, width, height) => {
  const photo = await createPhoto(server, await createDancer(server), { width: 3000, height: 2000 });

  expect(await getStoredMetadata(`${photo.url}?size=${size}`)).toMatchObject({ width, height });
});

test('applies the orientation', async () => {
  const image = await createImage({ width: 64, height: 48 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { body } = await uploadAsNewUser(image);

  expect(await getStoredMetadata(body.url)).toMatchObject({ width: 48, height: 64 });
});

test.each(['list', 'page'])('removes the GPS position from the %s size', async (size) => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } };

  const { body } = await uploadAsNewUser(await createImage().withExif(exif).jpeg().toBuffer());

  expect(await getStoredMetadata(`${body.url}?size=${size}`)).not.toHaveProperty('exif');
});

test('serves the photo as immutable', async () => {
  const photo = await createPhoto(server, await createDancer(server));

  const response = await server.anonymous.get(photo.url);

  expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test('returns the same photo for a repeated upload', async () => {
  const dancer = await createDancer(server);
  const photo = await createPhoto(server, dancer);

  expect(await createPhoto(server, dancer)).toEqual(photo);
});

test.each([
  ['an SVG image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a GIF image', await createImage().gif().toBuffer()],
  [
    'a truncated JPEG image',
    (await createImage({ width: 800, height: 800 }).jpeg().toBuffer()).subarray(0, 1000),
  ],
  ['an empty body', Buffer.alloc(0)],
])('refuses %s', async (_description, image) => {
  const response = await uploadAsNewUser(image);

  expect(response.body.error.code).toBe('invalid_image');
});

test('refuses a JSON body', async () => {
  const dancer = await createDancer(server);

  const response = await dancer.post('/v1/photos', { image: 'photo.jpg' });

  expect(response.body.error.code).toBe('invalid_image');
});

test.each([
  [5000, 200],
  [5001, 400],
])('for 10,000 × %i pixels answers %i', async (height, expectedStatus) => {
  const response = await uploadAsNewUser(await createImage({ width: 10_000, height }).jpeg().toBuffer());

  expect(response.status).toBe(expectedStatus);
});

test.each([
  [10_485_760, 200],
  [10_485_761, 413],
])('for %i bytes answers %i', async (byteCount, expectedStatus) => {
  const paddedImage = Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);

  const response = await uploadAsNewUser(paddedImage);

  expect(response.status).toBe(expectedStatus);
});

test('refuses a user’s 101st photo in a day', async () => {
  const dancer = await createDancer(server);
  await Promise.all(
    Array.from({ length: 100 }, (_, index) => createPhoto(server, dancer, { width: index + 1, height: 1 })),
  );

  const response = await uploadImage(server, dancer, await createImage().jpeg().toBuffer());

  expect(response.body.error.code).toBe('rate_limited');
});
