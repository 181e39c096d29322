import { DEMO_DANCER_EMAIL, DEMO_INSTRUCTOR_EMAIL } from '../../apps/server/dev/demo/credentials.ts';
import { createBookableClass } from '../../apps/server/test/support/bookingFactories.ts';
import { createReviewedBooking } from '../../apps/server/test/support/lifecycleFactories.ts';
import { fillField, findText, pressButton } from '../support/actions.ts';
import { openBooking } from '../support/bookingActions.ts';
import { captureLoadingAndError, captureOffline } from '../support/captureQueryStates.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test('writing a review', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_DANCER_EMAIL });
  await openBooking(page, 'Past', /Salsa On2.* Jan.*Completed/);
  await pressButton(page, 'Leave a review');
  await captureScreen(page, 'reviews/write-empty');
  await pressButton(page, 'Post review');
  await captureScreen(page, 'reviews/write-error');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await fillField(page, 'Tell other dancers', 'Lucía broke every move down until it clicked.');
  await captureScreen(page, 'reviews/write');
  await captureOffline(page, 'reviews/write');
  await pressButton(page, 'Post review');
  await page.getByRole('img', { name: '4 out of 5 stars' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reviews/booking-reviewed');
});

test('an instructor’s reviews', async ({ openApp }) => {
  const page = await openApp({ email: DEMO_INSTRUCTOR_EMAIL });
  await captureLoadingAndError(page, 'reviews/list', /\/reviews/, () => pressButton(page, 'Your reviews'));
  await pressButton(page, 'Retry');
  await findText(page, 'Report').first().waitFor();
  await captureScreen(page, 'reviews/list');
  await captureOffline(page, 'reviews/list');
  await findText(page, 'Reply').first().click();
  await captureScreen(page, 'reviews/reply');
});

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('no reviews', async ({ server, openApp }) => {
    const page = await openApp((await createBookableClass(server)).instructor);
    await pressButton(page, 'Your reviews');
    await findText(page, 'No reviews yet').waitFor();
    await captureScreen(page, 'reviews/list-empty');
  });

  test('the longest review', async ({ server, openApp }) => {
    const { instructor } = await createReviewedBooking(server, {
      stars: 3,
      text: 'Patient and precise '.repeat(100),
    });
    const page = await openApp(instructor);
    await pressButton(page, 'Your reviews');
    await findText(page, 'Hanna Weber').waitFor();
    await captureScreen(page, 'reviews/list-longest');
  });
});
