import type { Mail, MailSender } from '../../src/ports/MailSender.ts';

export interface FakeMailSender extends MailSender {
  /** Returns the e-mails to `to`, or all of them, oldest first. */
  listMails(to?: string): Mail[];
  failNextSend(): void;
}

export function createFakeMailSender(onSend?: (mail: Mail) => void): FakeMailSender {
  const mails: Mail[] = [];
  let shouldFail = false;
  return {
    async send(mail) {
      if (shouldFail) {
        shouldFail = false;
        throw new Error('Injected SMTP failure');
      }
      mails.push(mail);
      onSend?.(mail);
    },
    listMails: (to) => mails.filter((mail) => to === undefined || mail.to === to),
    failNextSend() {
      shouldFail = true;
    },
  };
}
