import type { ClassListing } from '@eightcount/contracts/catalog';
import { CLASS_LEVEL_LABELS } from '@eightcount/contracts/classes';
import { formatDecimalAmount, formatPrice } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import { formatCity, formatDateTime } from '@eightcount/domain/timeLabels';
import { html } from 'hono/html';
import { formatRating, getCoverUrl, renderAppButton, renderAvatar } from './fragments.ts';
import type { Html, PageContent } from './layout.ts';
import { renderMetadata } from './metadata.ts';

function renderClassMetadata(listing: ClassListing, publicUrl: string): Html {
  const { instructor } = listing;
  const url = `${publicUrl}/classes/${listing.id}`;
  const imageUrl = publicUrl + getCoverUrl(listing);
  return renderMetadata({
    title: listing.title,
    description: `Live, one to one with ${instructor.displayName}. ${listing.description}`,
    url,
    imageUrl,
    structuredData: {
      '@type': 'Course',
      name: listing.title,
      description: listing.description,
      url,
      image: imageUrl,
      educationalLevel: CLASS_LEVEL_LABELS[listing.level],
      provider: { '@type': 'Organization', name: instructor.studioName ?? 'Eightcount' },
      offers: {
        '@type': 'Offer',
        category: 'Paid',
        price: formatDecimalAmount(listing.priceMinor, listing.currency),
        priceCurrency: listing.currency,
      },
      hasCourseInstance: {
        '@type': 'CourseInstance',
        courseMode: 'Online',
        courseWorkload: `PT${listing.durationMin}M`,
        instructor: {
          '@type': 'Person',
          name: instructor.displayName,
          url: `${publicUrl}/instructors/${instructor.id}`,
        },
      },
    },
  });
}

/** The reader's zone is unknown, so the time is the instructor's. */
function formatNextStart({ nextStartUtc, instructor: { timeZone } }: ClassListing): string {
  if (!nextStartUtc) return 'No open times right now.';
  const dateTime = formatDateTime(new Date(nextStartUtc), { timeZone, uses24HourClock: true });
  return `Next open time: ${dateTime} in ${formatCity(timeZone)}.`;
}

export function renderClassPage(listing: ClassListing, publicUrl: string): PageContent {
  const { instructor } = listing;
  const rating = formatRating(instructor);
  const location = [instructor.studioName, formatCity(instructor.timeZone)].filter(Boolean).join(' · ');
  const body = html`
    <article class="columns">
      <img class="cover" src="${getCoverUrl(listing)}" alt="" />
      <div class="stack">
        <hgroup>
          <p class="style-name">${listing.styleName} · Live, one to one</p>
          <h1 dir="auto">${listing.title}</h1>
        </hgroup>
        <div class="facts">
          <p><strong>${rating.stars}</strong><small>${rating.reviews}</small></p>
          <p><strong>${listing.durationMin} min</strong><small>Duration</small></p>
          <p><strong>${CLASS_LEVEL_LABELS[listing.level]}</strong><small>Level</small></p>
        </div>
        <a class="row instructor-row" href="/instructors/${instructor.id}">
          ${renderAvatar(instructor)}
          <p><strong>${instructor.displayName}</strong><small>${location}</small></p>
        </a>
        <p class="user-text" dir="auto">${listing.description}</p>
        <small
          >${formatNextStart(listing)}<br />You only pay once ${getFirstName(instructor.displayName)}
          confirms.</small
        >
        <div class="row action-bar">
          <p>
            <span class="title">${formatPrice(listing.priceMinor, listing.currency)}</span>
            <span class="secondary">${listing.currency}</span>
            <small>per lesson</small>
          </p>
          ${renderAppButton(`/classes/${listing.id}`)}
        </div>
      </div>
    </article>
  `;
  return { title: listing.title, metadata: renderClassMetadata(listing, publicUrl), body };
}
