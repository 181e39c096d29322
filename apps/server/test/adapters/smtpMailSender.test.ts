import { expect, test } from 'vitest';
import { createSmtpMailSender } from '../../src/adapters/smtpMailSender.ts';
import { REJECTED_RECIPIENT, startSmtpServer } from '../support/smtpServer.ts';
import { createEmail } from '../support/userFactories.ts';

const smtpServer = await startSmtpServer();

async function sendMail(fields, smtpUrl = smtpServer.url) {
  const mail = { to: createEmail(), subject: 'Subject', text: 'Text', ...fields };
  await createSmtpMailSender(smtpUrl, 'Eightcount <hello@example.test>').send(mail);
  return smtpServer.listMails(mail.to)[0];
}

test('delivers non-ASCII content unchanged', async () => {
  const content = { subject: 'Lucía confirmed 💃', text: 'Forró on Monday', html: '<p>Forró on Monday</p>' };

  expect(await sendMail(content)).toMatchObject(content);
});

test('sends from the configured address', async () => {
  const mail = await sendMail({});

  expect(mail.from.value).toEqual([{ name: 'Eightcount', address: 'hello@example.test' }]);
});

test('delivers an attachment', async () => {
  const attachment = { filename: 'lesson.ics', contentType: 'text/calendar', content: 'BEGIN:VCALENDAR' };

  const mail = await sendMail({ attachments: [attachment] });

  expect(mail.attachments).toMatchObject([{ ...attachment, content: Buffer.from('BEGIN:VCALENDAR') }]);
});

test('keeps a line break in the subject from starting a header', async () => {
  const mail = await sendMail({ subject: 'Hello\r\nReply-To: other@example.test' });

  expect(mail.subject).toBe('Hello Reply-To: other@example.test');
});

test('rejects a refused recipient without naming the address', async () => {
  await expect(sendMail({ to: REJECTED_RECIPIENT })).rejects.toEqual(
    new Error('SMTP delivery failed with EENVELOPE: RCPT TO got reply code 550'),
  );
});

test('rejects when the password is wrong', async () => {
  const url = new URL(smtpServer.url);
  url.password = 'wrong';

  await expect(sendMail({}, url.href)).rejects.toThrow('EAUTH');
});

test('with requireTLS, rejects a server that cannot encrypt', async () => {
  await expect(sendMail({}, `${smtpServer.url}?requireTLS=true`)).rejects.toThrow('ETLS');
});
