// Renders assets/app-icon.svg as the icons of the iOS and Android projects.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const APP_DIRECTORY = join(import.meta.dirname, '..');
const SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const iconSvg = await readFile(join(APP_DIRECTORY, 'assets/app-icon.svg'), 'utf8');
// The first path is the background.
const glyphSvg = iconSvg.replace(/<path[^>]*>/, '');

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx);
}

async function writePng(image: Sharp, relativePath: string): Promise<void> {
  const outputPath = join(APP_DIRECTORY, relativePath);
  await mkdir(dirname(outputPath), { recursive: true });
  await image.png().toFile(outputPath);
}

// The App Store refuses an icon with an alpha channel.
await writePng(
  renderSvg(iconSvg, 1024).removeAlpha(),
  'ios/Eightcount/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
  const resourceDirectory = 'android/app/src/main/res';
  // An adaptive icon's layer is 108 dp, of which the central 72 dp are visible.
  const foreground = renderSvg(glyphSvg, 72 * scale).extend({
    top: 18 * scale,
    bottom: 18 * scale,
    left: 18 * scale,
    right: 18 * scale,
    background: 'transparent',
  });
  await writePng(foreground, `${resourceDirectory}/mipmap-${density}/ic_launcher_foreground.png`);
  await writePng(renderSvg(iconSvg, 48 * scale), `${resourceDirectory}/mipmap-${density}/ic_launcher.png`);
  await writePng(
    renderSvg(glyphSvg, 24 * scale),
    `${resourceDirectory}/drawable-${density}/ic_notification.png`,
  );
}
