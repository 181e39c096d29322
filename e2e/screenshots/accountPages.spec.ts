import { createConfirmedBooking } from '../../apps/server/test/support/bookingFactories.ts';
import { createCompletedBooking } from '../../apps/server/test/support/lifecycleFactories.ts';
import { getLatestCode } from '../../apps/server/test/support/userFactories.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test.use({ hasDemoData: false });

async function submitField(page, label, value) {
  await page.getByLabel(label).fill(value);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

async function openCodePage(page, server, email) {
  await server.runJobs();
  await page.goto(`${server.url}/account/delete`);
  await submitField(page, 'E-mail', email);
}

test('deletion page: address', async ({ page, server }) => {
  await page.goto(`${server.url}/account/delete`);
  await captureScreen(page, 'account-pages/delete-email');
  await captureScreen(page, 'account-pages/delete-email-wide', { isLandscape: true });

  await submitField(page, 'E-mail', 'hanna.weber@example');
  await captureScreen(page, 'account-pages/delete-email-error');
});

test('deletion page: code', async ({ page, server }) => {
  const { instructor } = await createCompletedBooking(server);
  await openCodePage(page, server, instructor.email);
  await captureScreen(page, 'account-pages/delete-code');

  await submitField(page, 'Code', '4815');
  await captureScreen(page, 'account-pages/delete-code-error');

  await submitField(page, 'Code', await getLatestCode(server, instructor.email));
  await page.getByRole('heading', { name: 'Your account is deleted' }).waitFor();
  await captureScreen(page, 'account-pages/delete-done');
});

test('deletion page: refusal', async ({ page, server }) => {
  const { dancer } = await createConfirmedBooking(server);
  await openCodePage(page, server, dancer.email);
  await submitField(page, 'Code', await getLatestCode(server, dancer.email));
  await captureScreen(page, 'account-pages/delete-refused');
});

test('expired export link', async ({ page, server }) => {
  await page.goto(`${server.url}/account/exports/used`);
  await captureScreen(page, 'account-pages/export-expired');
});
