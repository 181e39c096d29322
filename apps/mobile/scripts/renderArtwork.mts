// Renders the SVG artwork as the WebP files that the app ships.
import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = join(import.meta.dirname, '../assets');
const COVER_WIDTH_PX = 1200;
const LOGO_WIDTH_PX = 136;

async function renderWebp(inputPath: string, outputPath: string, widthPx: number): Promise<void> {
  await sharp(join(ASSET_DIRECTORY, inputPath))
    .resize(widthPx)
    .webp({ quality: 88, smartSubsample: true })
    .toFile(join(ASSET_DIRECTORY, outputPath));
}

for (const fileName of await readdir(join(ASSET_DIRECTORY, 'covers/source'))) {
  await renderWebp(`covers/source/${fileName}`, `covers/${parse(fileName).name}.webp`, COVER_WIDTH_PX);
}
await renderWebp('app-icon.svg', 'logo.webp', LOGO_WIDTH_PX);
