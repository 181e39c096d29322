import { getLatestCode, PASSWORD } from '../../apps/server/test/support/userFactories.ts';
import { fillField, findText, pressButton } from '../support/actions.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test.use({ hasDemoData: false });

test('sign-up', async ({ server, openApp }) => {
  const page = await openApp();
  await findText(page, 'Create free account').waitFor();
  await captureScreen(page, 'auth/welcome');

  await pressButton(page, 'Create free account');
  await fillField(page, 'E-mail', 'hanna.weber@example');
  await fillField(page, 'Password', PASSWORD);
  await captureScreen(page, 'auth/create-account-field-error');

  await fillField(page, 'E-mail', 'hanna.weber@example.com');
  await pressButton(page, 'Continue');
  await fillField(page, 'Code', '4815');
  await captureScreen(page, 'auth/code');

  await fillField(page, 'Code', await getLatestCode(server, 'hanna.weber@example.com'));
  await pressButton(page, 'Verify');
  await fillField(page, 'Your name', 'Hanna Weber');
  await captureScreen(page, 'auth/role-and-name');
});

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'auth/sign-in');

  await page.route('**/sign-in', (route) => route.abort());
  await fillField(page, 'E-mail', 'hanna.weber@example.com');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await findText(page, 'Retry').waitFor();
  await captureScreen(page, 'auth/sign-in-retry');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'auth/request-code');

  await pressButton(page, 'Send code');
  await pressButton(page, 'Save password');
  await captureScreen(page, 'auth/reset-password-field-errors');
});
