import { expect } from '@playwright/test';
import { createBookableClass } from '../../apps/server/test/support/bookingFactories.ts';
import { createNewInstructor } from '../../apps/server/test/support/teachingFactories.ts';
import { createEmail, getLatestCode, PASSWORD } from '../../apps/server/test/support/userFactories.ts';
import { fillField, findText, pressButton } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';
import { swipeLeft } from '../support/swipeLeft.ts';

async function verifyNewAccount(server, page) {
  const email = createEmail();
  await pressButton(page, 'Create free account');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Continue');
  await findText(page, 'Check your e-mail').waitFor();
  await fillField(page, 'Code', await getLatestCode(server, email));
  await pressButton(page, 'Verify');
}

async function listPaymentStatuses(server) {
  const response = await server.anonymous.get('/dev/payments');
  return response.body.items.map((payment) => payment.status);
}

test('a new instructor’s My classes is empty, with a Create class button', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server));

  await pressButton(page, 'My classes');

  await expect(page.getByRole('heading', { name: 'What will you teach first?' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create class' })).toBeVisible();
});

test('a class is deleted with its swipe action', async ({ server, openApp }) => {
  const { instructor } = await createBookableClass(server);
  const page = await openApp(instructor, { hasTouch: true });
  await pressButton(page, 'My classes');
  await swipeLeft(page, findText(page, '$48'));
  await pressButton(page, 'Delete');

  await pressButton(page, 'Delete class');

  await expect(page.getByRole('heading', { name: 'What will you teach first?' })).toBeVisible();
});

test('a new instructor is paid for a lesson that a new dancer requests', async ({ server, openApp }) => {
  const instructorPage = await openApp(undefined, { timezoneId: 'America/New_York' });
  const dancerPage = await openApp(undefined, { timezoneId: 'Europe/Berlin' });

  await test.step('the instructor signs up', async () => {
    await verifyNewAccount(server, instructorPage);
    await instructorPage.getByRole('radio', { name: 'I want to teach' }).click();
    await fillField(instructorPage, 'Your name', 'Lucía Reyes');
    await pressButton(instructorPage, 'Start teaching');
  });

  await test.step('the instructor publishes a class', async () => {
    await pressButton(instructorPage, 'My classes');
    await pressButton(instructorPage, 'Create class');
    await fillField(instructorPage, 'About you', 'Twelve years on stage.');
    await pressButton(instructorPage, 'Add a style');
    await instructorPage.getByRole('radio', { name: 'Salsa' }).click();
    await pressButton(instructorPage, 'Save and continue');

    await fillField(instructorPage, 'Title', 'Salsa On2 from step one');
    await fillField(instructorPage, 'Price', '48');
    await pressButton(instructorPage, 'Save and set hours');
    await pressButton(instructorPage, 'Add hours on Monday');
    await pressButton(instructorPage, 'Add hours');
    await pressButton(instructorPage, 'Save hours');

    await pressButton(instructorPage, 'Set up');
    await fillField(instructorPage, 'Account holder', 'Lucía Reyes');
    await fillField(instructorPage, 'IBAN or account number', 'US00 1234 5678');
    await pressButton(instructorPage, 'Link account');
    await expect(findText(instructorPage, 'Live')).toBeVisible();
    await pressButton(instructorPage, 'Back');
  });

  await test.step('the dancer signs up', async () => {
    await verifyNewAccount(server, dancerPage);
    await fillField(dancerPage, 'Your name', 'Hanna Weber');
    await pressButton(dancerPage, 'Start dancing');
  });

  await test.step('the dancer’s request authorizes the payment', async () => {
    await pressButton(dancerPage, /Salsa On2 from step one.*Lucía Reyes/);
    await pressButton(dancerPage, 'Pick a time');
    await dancerPage.getByRole('radio', { name: 'Mon 18:00 New York Tue 00:00 your time' }).click();
    await pressButton(dancerPage, 'Request · $48');
    await pressButton(dancerPage, 'Approve $48.00 hold');

    await expect.poll(() => listPaymentStatuses(server)).toEqual(['authorized']);
  });

  await test.step('the instructor’s confirmation captures the payment', async () => {
    await pressButton(instructorPage, 'Confirm');

    await expect.poll(() => listPaymentStatuses(server)).toEqual(['captured']);
    await expect(dancerPage.getByRole('list', { name: 'Timeline' })).toContainText('$48.00 paid');
  });
});
