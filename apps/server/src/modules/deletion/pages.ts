import type { DeletionPreview } from '@eightcount/contracts/account';
import type { Booking } from '@eightcount/contracts/bookings';
import { CODE_LENGTH } from '@eightcount/domain/accountLimits';
import { formatMoney } from '@eightcount/domain/money';
import { formatCity, formatDateTime } from '@eightcount/domain/timeLabels';
import { html } from 'hono/html';
import { renderNarrowPage, type Html, type PageContent } from '../catalog/pages/layout.ts';

export const DELETION_PATH = '/account/delete';
export const CONFIRMATION_PATH = '/account/delete/confirm';

function renderError(errorMessage: string | undefined): Html | null {
  return errorMessage ? html`<p class="notice error" role="alert">${errorMessage}</p>` : null;
}

export function renderEmailPage({ email }: { email: string }, errorMessage?: string): PageContent {
  return renderNarrowPage(
    'Delete your account',
    html`<p class="secondary">
        Enter the e-mail address of your Eightcount account, and we’ll send you a code to confirm.
      </p>
      <form class="stack" method="post" action="${DELETION_PATH}">
        <label
          >E-mail <input name="email" type="email" autocomplete="email" required value="${email}"
        /></label>
        ${renderError(errorMessage)}
        <button class="button">Send code</button>
      </form>
      <p>
        <strong>What’s removed</strong><br />
        <span class="secondary"
          >Your name, e-mail address, photos, profile, classes and everything you wrote. Pending requests are
          cancelled and their holds released.</span
        >
      </p>
      <p>
        <strong>What stays</strong><br />
        <span class="secondary"
          >Past bookings, star ratings and payment records, under “Deleted user”. A payout account stays until
          your earnings are paid.</span
        >
      </p>`,
  );
}

export function renderCodePage(
  { email, challengeId }: { email: string; challengeId: string },
  errorMessage?: string,
): PageContent {
  return renderNarrowPage(
    'Check your e-mail',
    html`<p class="secondary">
        If <strong>${email}</strong> has an account, we sent it a ${CODE_LENGTH}-digit code. Deleting can’t be
        undone.
      </p>
      <form class="stack" method="post" action="${CONFIRMATION_PATH}">
        <input type="hidden" name="email" value="${email}" />
        <input type="hidden" name="challengeId" value="${challengeId}" />
        <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required /></label>
        ${renderError(errorMessage)}
        <button class="button destructive">Delete my account</button>
      </form>
      <p class="secondary">No code? <a href="${DELETION_PATH}">Ask for a new one</a></p>`,
  );
}

function renderLesson({ classTitle, startUtc }: Booking, timeZone: string): Html {
  const time = formatDateTime(new Date(startUtc), { timeZone, uses24HourClock: true });
  return html`<p class="notice">
    ${classTitle}<br /><span class="secondary">${time} ${formatCity(timeZone)}</span>
  </p>`;
}

export function renderRefusedPage(confirmedBookings: Booking[], timeZone: string): PageContent {
  return renderNarrowPage(
    'You still have lessons',
    html`<p class="secondary">
        Your account hasn’t been deleted. Cancel these lessons in the app, or wait until an hour after the
        last one ends, then try again.
      </p>
      ${confirmedBookings.map((booking) => renderLesson(booking, timeZone))}
      <p class="secondary">No longer have the app? <a href="/support">Contact support</a></p>`,
  );
}

export function renderDeletedPage(unpaidBalance: DeletionPreview['unpaidBalance']): PageContent {
  const amount = unpaidBalance && formatMoney(unpaidBalance.amountMinor, unpaidBalance.currency);
  return renderNarrowPage(
    'Your account is deleted',
    html`<p class="secondary">You’re signed out on every device. Thank you for dancing with us.</p>
      ${amount && html`<p class="notice">We’ll still pay your ${amount}, then remove your payout account.</p>`}`,
  );
}
