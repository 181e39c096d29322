import { expect } from '@playwright/test';
import { createBookableClass } from '../../apps/server/test/support/bookingFactories.ts';
import { findText } from '../support/actions.ts';
import { findOpenTimes, MONDAY_RULES, openClassCalendar } from '../support/bookingActions.ts';
import { test } from '../support/fixtures.ts';

/** A phone has the app installed, so the preview's own files must still load. Everything else fails. */
async function restartInAirplaneMode(page) {
  await page.route('**/v1/**', (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}

async function openCachedApp({ server, openApp }) {
  const { dancer } = await createBookableClass(server, { rules: MONDAY_RULES });
  const page = await openApp(dancer);
  await openClassCalendar(page);
  await page.waitForFunction((key) => sessionStorage.getItem(key)?.includes('"slots"'), `cache:${dancer.id}`);
  await restartInAirplaneMode(page);
  return page;
}

test('in airplane mode, Browse shows the cached classes under the banner', async ({ server, openApp }) => {
  const page = await openCachedApp({ server, openApp });

  await expect(findText(page, 'You’re offline')).toBeVisible();
  await expect(findText(page, 'Salsa On2 from step one')).toBeVisible();
});

test('in airplane mode, Request is disabled with a notice', async ({ server, openApp }) => {
  const page = await openCachedApp({ server, openApp });
  await openClassCalendar(page);

  await findOpenTimes(page).first().click();

  await expect(page.getByRole('button', { name: /^Request/ })).toBeDisabled();
  await expect(findText(page, 'You’re offline. Connect to request this time.')).toBeVisible();
});
