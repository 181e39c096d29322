import type { FastifyInstance } from 'fastify';
import { globSync, readFileSync } from 'node:fs';
import { basename, extname, join } from 'node:path';

/** The pages share their fonts and artwork with the app. */
const APP_ASSET_DIRECTORY = join(import.meta.dirname, '../../../../../mobile/assets');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.webp': 'image/webp',
};

const FILE_PATHS = [
  join(import.meta.dirname, 'site.css'),
  ...globSync(['app-icon.svg', 'covers/*.webp', 'fonts/*.ttf'], { cwd: APP_ASSET_DIRECTORY }).map((path) =>
    join(APP_ASSET_DIRECTORY, path),
  ),
];

/** Returns the URL path of a style's illustration, or of the default one. */
export function getStyleCoverUrl(styleId: string): string {
  const hasCover = FILE_PATHS.some((path) => basename(path) === `${styleId}.webp`);
  return `/static/${hasCover ? styleId : 'default'}.webp`;
}

export function registerStaticFiles(app: FastifyInstance): void {
  for (const path of FILE_PATHS) {
    const content = readFileSync(path);
    app.get(`/static/${basename(path)}`, { schema: { hide: true } }, (_request, reply) =>
      reply
        .header('Content-Type', CONTENT_TYPES[extname(path)])
        .header('Cache-Control', 'public, max-age=86400')
        .header('Cross-Origin-Resource-Policy', 'cross-origin')
        .send(content),
    );
  }
}
