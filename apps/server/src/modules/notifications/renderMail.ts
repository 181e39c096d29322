import type { Mail } from '../../ports/MailSender.ts';
import type { MailBlock, MailTemplate } from './mailTemplate.ts';
import { renderMailHtml } from './renderMailHtml.ts';

export type MailContent = Omit<Mail, 'to'>;

function renderBlockText(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
    case 'code':
      return block.text;
    case 'quote':
      return `${block.label}:\n${block.text.replace(/^/gm, '> ')}`;
    case 'button':
      return `${block.label}: ${block.url}`;
    case 'lesson': {
      const timeLines = block.times.map(({ zoneLabel, date, time }) => `${zoneLabel}: ${date}, ${time}`);
      return [block.title, block.subtitle, ...timeLines].join('\n');
    }
  }
}

/** Renders `template` as the text and HTML parts of an e-mail. */
export function renderMail(template: MailTemplate): MailContent {
  const { subject, heading, blocks, footer, attachments } = template;
  return {
    subject: subject.replace(/\s+/g, ' '),
    text: [heading, ...blocks.map(renderBlockText), footer].join('\n\n'),
    html: renderMailHtml(template),
    attachments,
  };
}
