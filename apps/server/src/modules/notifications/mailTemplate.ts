import type { MailAttachment } from '../../ports/MailSender.ts';

/** A lesson's start in one zone. */
export interface MailTime {
  zoneLabel: string;
  time: string;
  date: string;
}

export interface LessonBlock {
  type: 'lesson';
  coverUrl: string;
  title: string;
  subtitle: string;
  times: MailTime[];
  /** Strikes the times through. */
  isCancelled: boolean;
}

/** One part of an e-mail's body. Every string is plain text. */
export type MailBlock =
  | { type: 'paragraph' | 'code'; text: string }
  | { type: 'quote'; label: string; text: string }
  | { type: 'button'; label: string; url: string }
  | LessonBlock;

export interface MailTemplate {
  subject: string;
  heading: string;
  blocks: MailBlock[];
  /** Says why the reader gets this e-mail. */
  footer: string;
  attachments?: MailAttachment[];
}
