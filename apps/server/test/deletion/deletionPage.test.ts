import { load } from 'cheerio';
import { expect, test } from 'vitest';
import { createWrongVerification } from '../support/authRequests.ts';
import { createBookableClass } from '../support/bookingFactories.ts';
import { addConfirmedBooking, createCompletedBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, createEmail, getLatestCode } from '../support/userFactories.ts';

const server = await startTestServer();

/** Submits the page's form as a browser does, and returns the next page. */
async function submitForm(page, fields) {
  const values = Object.fromEntries(new URLSearchParams(page('form').serialize()));
  const response = await server.app.inject({
    method: 'POST',
    url: page('form').attr('action'),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: new URLSearchParams({ ...values, ...fields }).toString(),
  });
  return load(response.body);
}

async function submitEmail(email) {
  // A queued booking e-mail must not arrive after the code.
  await server.jobQueue.drain();
  const response = await server.anonymous.get('/account/delete');
  return submitForm(load(response.body), { email });
}

async function submitEmailAndCode(email) {
  const codePage = await submitEmail(email);
  return submitForm(codePage, { code: await getLatestCode(server, email) });
}

async function submitEmailAndWrongCode(email) {
  const codePage = await submitEmail(email);
  const { code } = createWrongVerification({ code: await getLatestCode(server, email) });
  return submitForm(codePage, { code });
}

test('deletes the account with the e-mailed code', async () => {
  const dancer = await createDancer(server);

  await submitEmailAndCode(dancer.email);

  const user = await server.database
    .selectFrom('users')
    .select('email')
    .where('id', '=', dancer.id)
    .executeTakeFirst();
  expect(user).toEqual({ email: null });
});

test('says in the e-mail what the code does', async () => {
  const { email } = await createDancer(server);

  await submitEmail(email);

  expect(server.mailSender.listMails(email)[0].text).toContain('deletes your Eightcount account');
});

test('keeps the account after a wrong code', async () => {
  const dancer = await createDancer(server);

  await submitEmailAndWrongCode(dancer.email);

  const response = await dancer.get('/v1/me');
  expect(response.status).toBe(200);
});

test('explains a wrong code', async () => {
  const { email } = await createDancer(server);

  const page = await submitEmailAndWrongCode(email);

  expect(page('[role=alert]').text()).toContain('That code is wrong or has expired');
});

test('accepts the right code after a wrong one', async () => {
  const { email } = await createDancer(server);
  const retryPage = await submitEmailAndWrongCode(email);

  const page = await submitForm(retryPage, { code: await getLatestCode(server, email) });

  expect(page('h1').text()).toBe('Your account is deleted');
});

test('asks an address without an account for a code too', async () => {
  const page = await submitEmail(createEmail());

  expect(page('h1').text()).toBe('Check your e-mail');
});

test('explains a malformed address', async () => {
  const page = await submitEmail('hanna@example');

  expect(page('[role=alert]').text()).toBe('This address needs an ending, like .com');
});

test('keeps markup in a refused address as the field’s text', async () => {
  const page = await submitEmail('"><script>alert(1)</script>');

  expect(page('input[name=email]').val()).toBe('"><script>alert(1)</script>');
});

test('applies the limit on codes', async () => {
  const email = createEmail();
  await submitEmail(email);

  const page = await submitEmail(email);

  expect(page('[role=alert]').text()).toContain('Too many tries');
});

test('lists the lessons that prevent the deletion, in the user’s zone', async () => {
  const fixture = await createBookableClass(server, { title: '<b>Salsa</b>' });
  await addConfirmedBooking(fixture, '2027-01-18T23:00:00Z');

  const page = await submitEmailAndCode(fixture.dancer.email);

  expect(page('.notice').text()).toMatch(/<b>Salsa<\/b>\s*Tue 19 Jan, 00:00 Berlin/);
});

test('names the earnings that are still paid', async () => {
  const { instructor } = await createCompletedBooking(server);

  const page = await submitEmailAndCode(instructor.email);

  expect(page('.notice').text()).toContain('$40.80');
});
