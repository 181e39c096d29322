import { DEMO_INSTRUCTOR_EMAIL } from '../../apps/server/dev/demo/credentials.ts';
import { createBookableClass } from '../../apps/server/test/support/bookingFactories.ts';
import { createDancer } from '../../apps/server/test/support/userFactories.ts';
import { findText, openTab, pressButton } from '../support/actions.ts';
import { captureLoadingAndError, captureOffline } from '../support/captureQueryStates.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test('the dashboard', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_INSTRUCTOR_EMAIL });
  await findText(page, 'January so far').waitFor();
  await captureScreen(page, 'dashboard/dashboard');
  await captureOffline(page, 'dashboard/dashboard');
});

test('earnings', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_INSTRUCTOR_EMAIL });
  await captureLoadingAndError(page, 'dashboard/earnings', /earnings\/lessons/, () =>
    pressButton(page, 'Earnings and payouts'),
  );
  await pressButton(page, 'Retry');
  await findText(page, 'Available').waitFor();
  await captureScreen(page, 'dashboard/earnings');
  await captureOffline(page, 'dashboard/earnings');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('an instructor without bookings', async ({ server, openApp }) => {
    const page = await openApp((await createBookableClass(server)).instructor);
    await findText(page, 'January so far').waitFor();
    await captureScreen(page, 'dashboard/dashboard-empty');
    await pressButton(page, 'Earnings and payouts');
    await findText(page, 'No earnings yet').waitFor();
    await captureScreen(page, 'dashboard/earnings-empty');
  });

  test('loading and error', async ({ server, openApp }) => {
    const page = await openApp(await createDancer(server, { roles: ['dancer', 'instructor'] }));
    await captureLoadingAndError(page, 'dashboard/dashboard', /\/v1\/(bookings|me\/earnings)/, async () => {
      await openTab(page, 'Profile');
      await page.getByRole('radio', { name: 'Instructor' }).click();
      await openTab(page, 'Dashboard');
    });
  });
});
