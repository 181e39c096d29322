import { join } from 'node:path';
import { build } from 'vite';

export const VITE_CONFIG_PATH = join(import.meta.dirname, '../../apps/mobile/dev/vite.config.mts');

export default async function buildPreview() {
  await build({ configFile: VITE_CONFIG_PATH, logLevel: 'error' });
}
