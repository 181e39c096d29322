import { createTransport } from 'nodemailer';
import type { MailSender } from '../ports/MailSender.ts';

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

const TIMEOUT_MS = 10_000;

/** Leaves out the mail server's reply, which can quote the recipient or the subject with its code. */
function toDeliveryError({ message, code, command, response, responseCode }: SmtpError): Error {
  const reason = response ? `${command} got reply code ${responseCode}` : message;
  return new Error(`SMTP delivery failed with ${code}: ${reason}`);
}

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        throw toDeliveryError(error as SmtpError);
      }
    },
  };
}
