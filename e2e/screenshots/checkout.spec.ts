import { DEMO_DANCER_EMAIL } from '../../apps/server/dev/demo/credentials.ts';
import { findText, pressButton } from '../support/actions.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test('requesting a lesson', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_DANCER_EMAIL });
  await findText(page, 'Grooves and freestyle').waitFor();
  await captureScreen(page, 'checkout/browse');
  await pressButton(page, /Salsa On2 from step one/);
  await pressButton(page, 'Pick a time');
  await page.getByRole('radio', { name: 'Monday 25 January' }).click();
  await page.getByRole('radio', { name: 'Mon 18:00 New York' }).click();
  await captureScreen(page, 'checkout/calendar');

  await pressButton(page, 'Request · $48');
  await captureScreen(page, 'checkout/checkout');
});
