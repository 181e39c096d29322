import { createTransport } from 'nodemailer';
import type { MailSender } from '../ports/MailSender.ts';

const TIMEOUT_MS = 10_000;

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
