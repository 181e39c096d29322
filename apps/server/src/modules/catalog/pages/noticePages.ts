import { html } from 'hono/html';
import { renderAppButton } from './fragments.ts';
import type { PageContent } from './layout.ts';
import { getStyleCoverUrl } from './staticFiles.ts';

function renderNoticePage(title: string, message: string, appPath: string): PageContent {
  const body = html`
    <div class="narrow stack">
      <img class="cover" src="${getStyleCoverUrl('default')}" alt="" />
      <h1>${title}</h1>
      <p class="secondary">${message}</p>
      ${renderAppButton(appPath)}
    </div>
  `;
  return { title, body };
}

/** Loads nothing, so the page does not reveal whether the resource exists. */
export function renderPrivatePage(resource: 'booking' | 'conversation', path: string): PageContent {
  return renderNoticePage(
    `See this ${resource} in the app`,
    'It’s private, so open this link on the phone where you use Eightcount.',
    path,
  );
}

export function renderNotFoundPage(): PageContent {
  return renderNoticePage(
    'This is no longer available',
    'It may have been paused or removed. There are more classes in the app.',
    '/',
  );
}
