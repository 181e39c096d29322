import type { ClassListing, InstructorPage } from '@eightcount/contracts/catalog';
import { CLASS_LEVEL_LABELS } from '@eightcount/contracts/classes';
import { formatLanguages } from '@eightcount/domain/languages';
import { formatPrice } from '@eightcount/domain/money';
import { formatCity } from '@eightcount/domain/timeLabels';
import { html } from 'hono/html';
import { formatRating, getCoverUrl, renderAppButton, renderAvatar } from './fragments.ts';
import type { Html, PageContent } from './layout.ts';
import { renderMetadata } from './metadata.ts';
import { getStyleCoverUrl } from './staticFiles.ts';

function renderInstructorMetadata(instructor: InstructorPage, publicUrl: string): Html {
  const url = `${publicUrl}/instructors/${instructor.id}`;
  const imageUrl =
    publicUrl + (instructor.photoUrl ?? getStyleCoverUrl(instructor.styles[0]?.id ?? 'default'));
  return renderMetadata({
    title: instructor.displayName,
    description: `Live, one-to-one dance lessons. ${instructor.bio}`,
    url,
    imageUrl,
    structuredData: {
      '@type': 'ProfilePage',
      mainEntity: {
        '@type': 'Person',
        name: instructor.displayName,
        description: instructor.bio,
        jobTitle: 'Dance instructor',
        knowsLanguage: instructor.languages,
        url,
        ...(instructor.photoUrl && { image: imageUrl }),
        ...(instructor.studioName && { worksFor: { '@type': 'Organization', name: instructor.studioName } }),
      },
    },
  });
}

function renderClassCard(listing: ClassListing): Html {
  return html`
    <a class="class-card" href="/classes/${listing.id}">
      <img src="${getCoverUrl(listing)}" alt="" loading="lazy" />
      <p>
        <strong>${listing.title}</strong
        ><small>${CLASS_LEVEL_LABELS[listing.level]} · ${listing.durationMin} min</small>
      </p>
      <strong>${formatPrice(listing.priceMinor, listing.currency)}</strong>
    </a>
  `;
}

export function renderInstructorPage(instructor: InstructorPage, publicUrl: string): PageContent {
  const rating = formatRating(instructor);
  const details = [
    instructor.studioName,
    `${formatCity(instructor.timeZone)} time`,
    instructor.languages.length > 0 && `Teaches in ${formatLanguages(instructor.languages)}`,
  ];
  const body = html`
    <article class="columns profile">
      <div class="stack">
        <div class="row profile-header">
          <hgroup>
            <h1 dir="auto">${instructor.displayName}</h1>
            <p><strong>${rating.stars}</strong> <span class="secondary">· ${rating.reviews}</span></p>
          </hgroup>
          ${renderAvatar(instructor)}
        </div>
        <div class="tags">${instructor.styles.map((style) => html`<span>${style.name}</span>`)}</div>
        <p class="user-text" dir="auto">${instructor.bio}</p>
        <div>${details.filter(Boolean).map((detail) => html`<small>${detail}</small>`)}</div>
        ${renderAppButton(`/instructors/${instructor.id}`)}
      </div>
      <section class="stack">
        <h2>Classes</h2>
        ${instructor.classes.length === 0 && html`<p class="secondary">No classes right now.</p>`}
        <div class="class-cards">${instructor.classes.map(renderClassCard)}</div>
      </section>
    </article>
  `;
  return { title: instructor.displayName, metadata: renderInstructorMetadata(instructor, publicUrl), body };
}
