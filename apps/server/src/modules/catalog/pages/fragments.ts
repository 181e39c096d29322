import type { DanceClass } from '@eightcount/contracts/classes';
import type { PublicUser } from '@eightcount/contracts/users';
import { getInitials } from '@eightcount/domain/names';
import { html } from 'hono/html';
import type { Html } from './layout.ts';
import { getStyleCoverUrl } from './staticFiles.ts';

export function getCoverUrl(danceClass: DanceClass): string {
  return danceClass.coverUrl ?? getStyleCoverUrl(danceClass.styleId);
}

export function formatRating({ ratingAvg, ratingCount }: { ratingAvg: number; ratingCount: number }): {
  stars: string;
  reviews: string;
} {
  if (ratingCount === 0) return { stars: '★ New', reviews: 'No reviews yet' };
  return {
    stars: `★ ${ratingAvg.toFixed(1)}`,
    reviews: ratingCount === 1 ? '1 review' : `${ratingCount} reviews`,
  };
}

export function renderAvatar({ displayName, photoUrl }: PublicUser): Html {
  return photoUrl
    ? html`<img class="avatar" src="${photoUrl}?size=list" alt="" />`
    : html`<span class="avatar" aria-hidden="true">${getInitials(displayName)}</span>`;
}

/** Links by URL scheme, because a phone does not hand a link within the same site to the app. */
export function renderAppButton(path: string): Html {
  return html`<a class="button" href="eightcount:/${path}">Open in the app</a>`;
}
