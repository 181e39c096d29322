import type { FastifyInstance, FastifyReply } from 'fastify';
import { html } from 'hono/html';
import { sql } from 'kysely';
import type { Database } from '../../../db/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Html } from './layout.ts';

const SITEMAP_NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';

/** A sitemap holds at most 50,000 URLs, so there is one for each first digit of the ids, which are UUIDs. */
const ID_PREFIXES = [...'0123456789abcdef'];

async function listPublicPaths(database: Database, idPrefix: string): Promise<string[]> {
  const { rows } = await sql<{ path: string }>`
    select '/instructors/' || user_id as path from instructors where published and starts_with(user_id, ${idPrefix})
    union all
    select '/classes/' || class_id from catalog_entries
    where is_listed and replaced_version is null and starts_with(class_id, ${idPrefix})
  `.execute(database);
  return rows.map((row) => row.path);
}

async function sendXml(reply: FastifyReply, rootElement: Html): Promise<void> {
  await reply
    .type('application/xml; charset=utf-8')
    .header('Cache-Control', 'public, max-age=3600')
    .send(`<?xml version="1.0" encoding="UTF-8"?>${await rootElement}`);
}

export function registerSitemap(app: FastifyInstance, { database, settings }: Dependencies): void {
  const options = { schema: { hide: true } };
  app.get(
    '/robots.txt',
    options,
    () => `User-agent: *\nDisallow: /v1/\nSitemap: ${settings.publicUrl}/sitemap.xml\n`,
  );

  app.get('/sitemap.xml', options, (_request, reply) => {
    const sitemaps = ID_PREFIXES.map(
      (idPrefix) => html`<sitemap><loc>${settings.publicUrl}/sitemap-${idPrefix}.xml</loc></sitemap>`,
    );
    return sendXml(reply, html`<sitemapindex xmlns="${SITEMAP_NAMESPACE}">${sitemaps}</sitemapindex>`);
  });

  for (const idPrefix of ID_PREFIXES) {
    app.get(`/sitemap-${idPrefix}.xml`, options, async (_request, reply) => {
      const paths = await listPublicPaths(database, idPrefix);
      const urls = paths.map((path) => html`<url><loc>${settings.publicUrl}${path}</loc></url>`);
      return sendXml(reply, html`<urlset xmlns="${SITEMAP_NAMESPACE}">${urls}</urlset>`);
    });
  }
}
