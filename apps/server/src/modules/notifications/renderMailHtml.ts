// Mail clients need tables and inline styles. The classes serve only the clients that support dark mode.
import { html } from 'hono/html';
import type { LessonBlock, MailBlock, MailTemplate, MailTime } from './mailTemplate.ts';

type Html = ReturnType<typeof html>;

const COLORS = {
  page: '#F6F3F0',
  surface: '#FFFFFF',
  border: '#E8E3DE',
  textPrimary: '#1A1614',
  textSecondary: '#675F59',
  primary: '#D4340F',
};

const SERIF = 'Fraunces,Georgia,serif';
const SANS_SERIF = 'Figtree,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

const STYLES = {
  headline: `font:600 30px/35px ${SERIF};letter-spacing:-0.8px;color:${COLORS.textPrimary}`,
  title: `font:600 21px/26px ${SERIF};letter-spacing:-0.4px;color:${COLORS.textPrimary}`,
  subtitle: `font:600 17px/22px ${SANS_SERIF};color:${COLORS.textPrimary}`,
  body: `font:400 16px/24px ${SANS_SERIF};color:${COLORS.textPrimary}`,
  label: `font:600 14px/20px ${SANS_SERIF};color:${COLORS.textPrimary}`,
  secondary: `font:400 14px/20px ${SANS_SERIF};color:${COLORS.textSecondary}`,
  caption: `font:400 12px/16px ${SANS_SERIF};color:${COLORS.textSecondary}`,
  time: `font:600 24px/32px ${SERIF};letter-spacing:-0.4px;color:${COLORS.textPrimary}`,
  code: `font:700 34px/40px ${SANS_SERIF};letter-spacing:8px;text-align:center;color:${COLORS.textPrimary}`,
  logo: `font:600 24px/34px ${SERIF};border-radius:9px;background:${COLORS.primary};color:${COLORS.surface}`,
  button: `font:600 17px/22px ${SANS_SERIF};display:block;padding:16px 26px;text-decoration:none;color:${COLORS.surface}`,
  fill: `padding:16px;border-radius:14px;background:${COLORS.page}`,
};

function renderTable(row: Html): Html {
  return html`<table
    role="presentation"
    width="100%"
    cellpadding="0"
    cellspacing="0"
    style="table-layout:fixed"
  >
    ${row}
  </table>`;
}

function renderTime({ zoneLabel, time, date }: MailTime, isCancelled: boolean): Html {
  const decoration = isCancelled ? 'line-through' : 'none';
  return html`<td valign="bottom" style="padding-right:8px">
    <div class="secondary" style="${STYLES.caption}">${zoneLabel}</div>
    <div class="primary" style="${STYLES.time};text-decoration:${decoration}">${time}</div>
    <div class="primary" style="${STYLES.label}">${date}</div>
  </td>`;
}

function renderLesson({ coverUrl, title, subtitle, times, isCancelled }: LessonBlock): Html {
  const classRow = html`<tr>
    <td width="84"><img src="${coverUrl}" alt="" width="72" style="display:block;border-radius:14px" /></td>
    <td>
      <div class="primary" style="${STYLES.subtitle}">${title}</div>
      <div class="secondary" style="${STYLES.secondary};padding-top:2px">${subtitle}</div>
    </td>
  </tr>`;
  const timeRow = html`<tr>
    ${times.map((time) => renderTime(time, isCancelled))}
  </tr>`;
  return html`<div class="border" style="padding:16px;border:1px solid ${COLORS.border};border-radius:20px">
    ${renderTable(classRow)}
    <div class="border" style="margin-top:14px;padding-top:14px;border-top:1px solid ${COLORS.border}">
      ${renderTable(timeRow)}
    </div>
  </div>`;
}

function renderBlock(block: MailBlock): Html {
  switch (block.type) {
    case 'paragraph':
      return html`<p class="primary" style="${STYLES.body};margin:0">${block.text}</p>`;
    case 'code':
      return html`<div class="fill primary" style="${STYLES.fill};${STYLES.code}">${block.text}</div>`;
    case 'quote':
      return html`<div class="fill" style="${STYLES.fill}">
        <div class="secondary" style="${STYLES.secondary}">${block.label}</div>
        <blockquote class="primary" dir="auto" style="${STYLES.body};margin:4px 0 0">
          ${block.text.split('\n').map((line) => html`${line}<br />`)}
        </blockquote>
      </div>`;
    case 'button':
      return html`<div style="border-radius:27px;text-align:center;background:${COLORS.primary}">
        <a href="${block.url}" style="${STYLES.button}">${block.label}</a>
      </div>`;
    case 'lesson':
      return renderLesson(block);
  }
}

export function renderMailHtml({ subject, heading, blocks, footer }: MailTemplate): string {
  const previewText = blocks.map((block) => block.type === 'paragraph' && `${block.text} `);
  const logoRow = html`<tr>
    <td width="34" align="center" aria-hidden="true" style="${STYLES.logo}">8</td>
    <td class="primary" style="${STYLES.title};padding-left:10px">Eightcount</td>
  </tr>`;

  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="color-scheme" content="light dark" />
          <title>${subject}</title>
          <style>
            @media (prefers-color-scheme: dark) {
              .page {
                background: #131110 !important;
              }
              .surface {
                background: #1d1a18 !important;
              }
              .fill {
                background: #272321 !important;
              }
              .border {
                border-color: #35302d !important;
              }
              .primary {
                color: #f7f3ef !important;
              }
              .secondary {
                color: #b5aca5 !important;
              }
            }
          </style>
        </head>
        <body class="page" style="margin:0;background:${COLORS.page}">
          <div style="display:none">${previewText}</div>
          <div role="main" style="max-width:520px;margin:0 auto;padding:24px 12px;word-wrap:break-word">
            <div class="surface" style="padding:24px 20px;border-radius:28px;background:${COLORS.surface}">
              ${renderTable(logoRow)}
              <h1 class="primary" style="${STYLES.headline};margin:28px 0 0">${heading}</h1>
              ${blocks.map((block) => html`<div style="padding-top:16px">${renderBlock(block)}</div>`)}
            </div>
            <p class="secondary" style="${STYLES.secondary};margin:16px 20px 0">${footer}</p>
          </div>
        </body>
      </html>`,
  );
}
