import { DEMO_DANCER_EMAIL } from '../../apps/server/dev/demo/credentials.ts';
import { createBookableClass, requestSlot } from '../../apps/server/test/support/bookingFactories.ts';
import { createDancer } from '../../apps/server/test/support/userFactories.ts';
import { fillField, findText, pressButton } from '../support/actions.ts';
import { findOpenTimes, MONDAY_RULES, openClassCalendar, pickSlot } from '../support/bookingActions.ts';
import { captureLoadingAndError, captureOffline } from '../support/captureQueryStates.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test('requesting a lesson', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_DANCER_EMAIL });
  await captureLoadingAndError(page, 'checkout/calendar', /\/slots/, () => openClassCalendar(page));
  await pressButton(page, 'Retry');
  await pickSlot(page, 'Monday 25 January', 'Mon 18:00 New York');
  await captureScreen(page, 'checkout/calendar');
  await captureOffline(page, 'checkout/calendar');

  await pressButton(page, 'Request · $48');
  await captureScreen(page, 'checkout/checkout');
  await captureOffline(page, 'checkout/checkout');
  await pressButton(page, 'Add note');
  await fillField(page, 'What do you want to work on?', 'I keep losing the two in cross-body leads.');
  await captureScreen(page, 'checkout/checkout-note');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('a class without open times', async ({ server, openApp }) => {
    const page = await openApp((await createBookableClass(server, { rules: [] })).dancer);
    await openClassCalendar(page);
    await page.getByRole('heading', { name: 'No open times right now' }).waitFor();
    await captureScreen(page, 'checkout/calendar-empty');
  });

  test('a lesson within 24 hours, on a 12-hour clock', async ({ server, openApp }) => {
    const rules = [{ weekday: 2, startLocal: '21:00', endLocal: '24:00' }];
    const page = await openApp((await createBookableClass(server, { rules })).dancer, { locale: 'en-US' });
    await openClassCalendar(page);
    await findOpenTimes(page).last().click();
    await captureScreen(page, 'checkout/calendar-12-hour');
    await pressButton(page, 'Request · $48');
    await captureScreen(page, 'checkout/checkout-no-refund');
  });

  test('refused requests', async ({ server, openApp }) => {
    const { dancer, instructor, danceClass } = await createBookableClass(server, { rules: MONDAY_RULES });
    const page = await openApp(dancer);
    await openClassCalendar(page);
    await pickSlot(page, 'Monday 18 January', 'Mon 18:00 New York');
    await pressButton(page, 'Request · $48');

    await server.failNextPaymentCall('authorize', 'decline');
    await pressButton(page, 'Approve $48.00 hold');
    await findText(page, 'Payment could not be completed, try again').waitFor();
    await captureScreen(page, 'checkout/checkout-payment-failed');

    await requestSlot(await createDancer(server), danceClass);
    await pressButton(page, 'Approve $48.00 hold');
    await findText(page, 'Slot just taken').waitFor();
    await captureScreen(page, 'checkout/slot-taken');
    await pressButton(page, 'Request this time');

    await instructor.patch(`/v1/classes/${danceClass.id}`, { priceMinor: 5200 });
    await pressButton(page, 'Approve $48.00 hold');
    await findText(page, 'Now $52.00 for 60 min').waitFor();
    await captureScreen(page, 'checkout/checkout-terms-changed');
  });
});
