import { load } from 'cheerio';
import { expect, test } from 'vitest';
import { createSmtpMailSender } from '../../src/adapters/smtpMailSender.ts';
import { renderMail } from '../../src/modules/notifications/renderMail.ts';
import { createBookableClass, createConfirmedBooking, requestSlot } from '../support/bookingFactories.ts';
import { createConversation, sendMessage } from '../support/messagingFactories.ts';
import { getLatestMail } from '../support/notificationFactories.ts';
import { startSmtpServer } from '../support/smtpServer.ts';
import { createPayoutAccountOwner } from '../support/teachingFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { PASSWORD, PAYOUT_ACCOUNT } from '../support/userFactories.ts';

const MARKUP = '</title><script>alert("1")</script>&amp;';

const server = await startTestServer();
const smtpServer = await startSmtpServer();

async function sendThroughSmtp(mail) {
  await createSmtpMailSender(smtpServer.url, 'hello@eightcount.example').send(mail);
  return smtpServer.listMails(mail.to).at(-1);
}

async function loadRequestMailWithMarkup() {
  const { instructor, dancer, danceClass } = await createBookableClass(server, { title: MARKUP });
  await dancer.patch('/v1/me', { displayName: MARKUP });
  await requestSlot(dancer, danceClass, { dancerNote: MARKUP });
  return load((await getLatestMail(server, instructor)).html);
}

test('writes a confirmation as text, with the reader’s zone first', async () => {
  const { dancer, booking } = await createConfirmedBooking(server);

  const mail = await getLatestMail(server, dancer);

  expect(mail.text.split('\n\n')).toEqual([
    'Lucía confirmed your lesson',
    'You paid $48.00. Join in the app from 10 minutes before the start.',
    'Salsa On2 from step one\nLucía Reyes · 60 min\nYour time · Berlin: Tue 19 Jan, 00:00\nNew York: Mon 18 Jan, 18:00',
    `View booking: http://localhost:3000/bookings/${booking.id}`,
    'Choose which e-mails you get in the Eightcount app, under Profile, then Notifications.',
  ]);
});

test('links the HTML part to the booking', async () => {
  const { dancer, booking } = await createConfirmedBooking(server);

  const page = load((await getLatestMail(server, dancer)).html);

  expect(page('a').attr('href')).toBe(`http://localhost:3000/bookings/${booking.id}`);
});

test('does not reveal the other party’s address', async () => {
  const { instructor, dancer } = await createConfirmedBooking(server);

  const mail = await getLatestMail(server, dancer);

  expect(JSON.stringify(mail)).not.toContain(instructor.email);
});

test('creates no element from markup in a name, title or note', async () => {
  const page = await loadRequestMailWithMarkup();

  expect(page('script')).toHaveLength(0);
});

test('shows markup in a name as text', async () => {
  const page = await loadRequestMailWithMarkup();

  expect(page('h1').text().trim()).toBe('</title><script>alert("1")</script>&amp; requested a lesson');
});

test('escapes each line of a message', async () => {
  const { dancer, instructor, conversation } = await createConversation(server);
  await sendMessage(dancer, conversation, { text: '<b>Hi</b>\n<img src=x>' });
  server.clock.freeze('2027-01-12T14:15:00Z');

  const page = load((await getLatestMail(server, instructor)).html);

  expect(page('blockquote').html().trim()).toBe('&lt;b&gt;Hi&lt;/b&gt;<br>&lt;img src=x&gt;<br>');
});

test('replaces a line break in a subject with a space', () => {
  const mail = renderMail({ subject: 'Hi\r\nBcc: eve@example.test', heading: 'Hi', blocks: [], footer: '' });

  expect(mail.subject).toBe('Hi Bcc: eve@example.test');
});

test('delivers the invitation through SMTP with its iTIP method', async () => {
  const { dancer } = await createConfirmedBooking(server);

  const { attachments } = await sendThroughSmtp(await getLatestMail(server, dancer));

  expect(attachments[0].headers.get('content-type')).toMatchObject({
    value: 'text/calendar',
    params: { method: 'REQUEST', name: 'lesson.ics' },
  });
});

test('warns an instructor whose payout account was replaced', async () => {
  const instructor = await createPayoutAccountOwner(server);

  await instructor.put('/v1/me/payout-account', {
    ...PAYOUT_ACCOUNT,
    accountReference: 'US00 8765 4321',
    password: PASSWORD,
  });

  expect((await getLatestMail(server, instructor)).subject).toBe(
    'Your Eightcount payout account was replaced',
  );
});
