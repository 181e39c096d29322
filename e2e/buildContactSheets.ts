// Writes screenshots/<feature>.png, an overview of the screenshots in screenshots/<feature>/.
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../screenshots');
const TILE_OPTIONS = { width: 750, height: 438, fit: 'contain', background: '#8F8780' };

async function buildContactSheet(directory) {
  const fileNames = await readdir(directory);
  // A run of chosen scenarios may leave one screenshot, which sharp cannot join.
  if (fileNames.length < 2) return;
  const tiles = await Promise.all(
    fileNames.map((fileName) => sharp(join(directory, fileName)).resize(TILE_OPTIONS).toBuffer()),
  );
  await sharp(tiles, { join: { across: 3, shim: 8 } }).toFile(`${directory}.png`);
}

for (const entry of await readdir(SCREENSHOT_DIRECTORY, { withFileTypes: true })) {
  if (entry.isDirectory()) await buildContactSheet(join(SCREENSHOT_DIRECTORY, entry.name));
}
