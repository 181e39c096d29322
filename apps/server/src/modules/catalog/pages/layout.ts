import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';

export type Html = ReturnType<typeof html>;

export interface PageContent {
  title: string;
  /** Further elements of `<head>`. A page without any asks search engines not to index it. */
  metadata?: Html;
  body: Html;
}

/** Renders a page of one narrow column, with `title` as its heading. */
export function renderNarrowPage(title: string, content: Html): PageContent {
  const body = html`<div class="narrow stack">
    <h1>${title}</h1>
    ${content}
  </div>`;
  return { title, body };
}

/** Sends `body` between the site's header and footer. `site.css` defines the classes that it may use. */
export async function sendPage(reply: FastifyReply, { title, metadata, body }: PageContent): Promise<void> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Eightcount</title>
        <link rel="icon" href="/static/app-icon.svg" />
        <link rel="stylesheet" href="/static/site.css" />
        ${metadata ?? html`<meta name="robots" content="noindex" />`}
      </head>
      <body>
        <header class="site-header">
          <img src="/static/app-icon.svg" alt="" width="34" height="34" />
          Eightcount
        </header>
        <main>${body}</main>
        <footer class="site-footer">
          <p>Live, one-to-one dance lessons</p>
          <a href="/terms">Terms</a>
          <a href="/privacy">Privacy</a>
        </footer>
      </body>
    </html>`;
  await reply.type('text/html; charset=utf-8').send(page.toString());
}
