import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

const COVER_DIRECTORY = join(import.meta.dirname, '../../apps/mobile/assets/covers');

/** Runs in the page. Like a phone's camera, the picture follows the orientation of the screen. */
async function replaceCamera(imageUrl) {
  const image = Object.assign(new Image(), { src: imageUrl });
  await image.decode();
  const canvas = document.createElement('canvas');
  setInterval(() => {
    [canvas.width, canvas.height] = innerWidth > innerHeight ? [960, 540] : [540, 960];
    const scale = Math.max(canvas.width / image.width, canvas.height / image.height);
    const [width, height] = [image.width * scale, image.height * scale];
    canvas
      .getContext('2d')
      .drawImage(image, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
  }, 250);

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) =>
    constraints.audio ? getUserMedia(constraints) : canvas.captureStream();
}

/** Makes the page's camera show the cover of `styleId` in place of Chromium's test pattern. */
export async function installDrawnCamera(page, styleId) {
  const cover = await readFile(join(COVER_DIRECTORY, `${styleId}.webp`), 'base64');
  await page.evaluate(replaceCamera, `data:image/webp;base64,${cover}`);
  return page;
}
