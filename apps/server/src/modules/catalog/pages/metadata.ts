import { html, raw } from 'hono/html';
import type { Html } from './layout.ts';

const MAX_SUMMARY_LENGTH = 200;

interface Metadata {
  title: string;
  description: string;
  url: string;
  imageUrl: string;
  /** A schema.org item. */
  structuredData: object;
}

function summarizeText(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const ellipsis = characters.length > MAX_SUMMARY_LENGTH ? '…' : '';
  return characters.slice(0, MAX_SUMMARY_LENGTH).join('') + ellipsis;
}

/** A script element's content is not HTML, so `<` gets a JSON escape: users' text cannot close the element. */
function renderStructuredData(item: object): Html {
  const json = JSON.stringify({ '@context': 'https://schema.org', ...item }).replaceAll('<', '\\u003c');
  return raw(`<script type="application/ld+json">${json}</script>`);
}

/** Renders what search engines and link previews read. */
export function renderMetadata({ title, description, url, imageUrl, structuredData }: Metadata): Html {
  const summary = summarizeText(description);
  return html`
    <link rel="canonical" href="${url}" />
    <meta name="description" content="${summary}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Eightcount" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${summary}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${imageUrl}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${renderStructuredData(structuredData)}
  `;
}
