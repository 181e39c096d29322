import { createBookableClass } from '../../apps/server/test/support/bookingFactories.ts';
import { createDancer, createInstructor } from '../../apps/server/test/support/userFactories.ts';
import { findText, openTab, pressButton, restartWithoutCache } from '../support/actions.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test.use({ hasDemoData: false });

const SCREENS = [
  { name: 'settings', rowLabel: /^Notifications/, url: '**/v1/me/notification-settings' },
  { name: 'calendar', rowLabel: /^Calendar/, url: '**/v1/me/calendar-feed' },
];

async function openProfileRow(page, rowLabel) {
  await openTab(page, 'Profile');
  await pressButton(page, rowLabel);
}

/** Restarts the app with an empty cache and the browser's notification permission at `permission`. */
async function restartApp(page, permission = 'granted') {
  await page.addInitScript((value) => {
    Object.defineProperty(Notification, 'permission', { value });
  }, permission);
  await restartWithoutCache(page);
}

for (const { name, rowLabel, url } of SCREENS) {
  test(`${name} without data`, async ({ server, openApp }) => {
    const page = await openApp(await createDancer(server));
    const failure = Promise.withResolvers();
    await page.route(url, (route) => failure.promise.then(() => route.abort()));
    await restartApp(page);
    await openProfileRow(page, rowLabel);
    await captureScreen(page, `notifications/${name}-loading`);

    failure.resolve();
    await findText(page, 'This didn’t load').waitFor();
    await captureScreen(page, `notifications/${name}-error`);
  });
}

test('notification settings', async ({ server, openApp }) => {
  const page = await openApp(await createInstructor(server));
  await restartApp(page);
  await openProfileRow(page, /^Notifications/);
  await page.getByRole('switch', { name: 'Reminders: E-mail' }).click();
  await captureScreen(page, 'notifications/settings-content');

  await page.context().setOffline(true);
  await captureScreen(page, 'notifications/settings-offline');
});

test('permission offer', async ({ server, openApp }) => {
  const { instructor } = await createBookableClass(server);
  const page = await openApp(instructor);
  await restartApp(page, 'default');
  await findText(page, 'Your class is listed').waitFor();
  await captureScreen(page, 'notifications/permission-offer');

  await pressButton(page, 'Not now');
  await openProfileRow(page, /^Notifications/);
  await captureScreen(page, 'notifications/settings-permission-off');
});

test('calendar feed', async ({ server, openApp }) => {
  const page = await openApp(await createDancer(server));
  await openProfileRow(page, /^Calendar/);
  await findText(page, 'Private to you').waitFor();
  await captureScreen(page, 'notifications/calendar-empty');

  await pressButton(page, 'Create calendar link');
  await findText(page, 'Your link is ready').waitFor();
  await captureScreen(page, 'notifications/calendar-content');

  await pressButton(page, 'Reset link');
  await captureScreen(page, 'notifications/calendar-reset');

  await pressButton(page, 'Keep this link');
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications/calendar-offline');
});
