import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const GAP_PX = 16;
const MAX_FRAME_COUNT = 6;

const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'dark', width: 320, height: 568 },
];

/** Takes screenshots until two in a row are equal. A skeleton or a video never is, hence the limit. */
async function takeStableScreenshot(page) {
  let previousFrame = await page.screenshot();
  for (let frameIndex = 1; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Writes `screenshots/<name>.png`, with the page's current state in both themes and both sizes, and checks it with axe. */
export async function captureScreen(page, name, { isLandscape = false } = {}) {
  const originalViewport = page.viewportSize();
  const layers = [];
  const size = { width: GAP_PX, height: 0 };
  for (const { colorScheme, width, height } of VARIANTS) {
    const viewport = isLandscape ? { width: height, height: width } : { width, height };
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    layers.push({ input: await takeStableScreenshot(page), left: size.width, top: GAP_PX });
    size.width += viewport.width + GAP_PX;
    size.height = Math.max(size.height, viewport.height + 2 * GAP_PX);
  }
  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: 'light' });

  const outputPath = join(OUTPUT_DIRECTORY, `${name}.png`);
  await mkdir(dirname(outputPath), { recursive: true });
  await sharp({ create: { ...size, channels: 3, background: '#8F8780' } })
    .composite(layers)
    .toFile(outputPath);
  expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
}
