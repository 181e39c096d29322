import { DEMO_DANCER_EMAIL, DEMO_INSTRUCTOR_EMAIL } from '../../apps/server/dev/demo/credentials.ts';
import {
  createClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../../apps/server/test/support/bookingFactories.ts';
import {
  createCancelledBooking,
  createCompletedBooking,
  createDeclinedBooking,
  createExpiredBooking,
  createProposedReschedule,
  createRenewableBooking,
} from '../../apps/server/test/support/lifecycleFactories.ts';
import { createDancer, createInstructor } from '../../apps/server/test/support/userFactories.ts';
import { findText, openTab, pressButton } from '../support/actions.ts';
import { findOpenTimes, openBooking, openBookingList, openClassCalendar } from '../support/bookingActions.ts';
import { captureLoadingAndError, captureOffline } from '../support/captureQueryStates.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

const VIEW_NAMES = ['Upcoming', 'Pending', 'Past'];

const BOOKING_STATES = [
  { name: 'requested', viewName: 'Pending', createBooking: createRequestedBooking },
  { name: 'renewal', viewName: 'Pending', createBooking: createRenewableBooking },
  { name: 'confirmed', viewName: 'Upcoming', createBooking: createConfirmedBooking },
  { name: 'proposal', viewName: 'Upcoming', createBooking: createProposedReschedule },
  { name: 'declined', viewName: 'Past', createBooking: createDeclinedBooking },
  { name: 'expired', viewName: 'Past', createBooking: createExpiredBooking },
  { name: 'cancelled', viewName: 'Past', createBooking: createCancelledBooking },
  { name: 'completed', viewName: 'Past', createBooking: createCompletedBooking },
];

for (const [role, email] of Object.entries({
  dancer: DEMO_DANCER_EMAIL,
  instructor: DEMO_INSTRUCTOR_EMAIL,
})) {
  test(`the ${role}’s lists`, async ({ openApp }) => {
    const page = await openApp({ email });
    for (const viewName of VIEW_NAMES) {
      await openBookingList(page, viewName);
      await page
        .getByRole('button', { name: /your time/ })
        .first()
        .waitFor();
      await captureScreen(page, `bookings/list-${viewName.toLowerCase()}-${role}`);
    }
  });
}

test.describe('without demo data', () => {
  test.use({ hasDemoData: false });

  test('empty lists', async ({ server, openApp }) => {
    const page = await openApp(await createDancer(server));
    for (const viewName of VIEW_NAMES) {
      await openBookingList(page, viewName);
      await page.getByRole('button', { name: 'Find a class' }).waitFor();
      await captureScreen(page, `bookings/list-${viewName.toLowerCase()}-empty`);
    }
  });

  test('loading, error and offline', async ({ server, openApp }) => {
    const page = await openApp((await createCancelledBooking(server)).dancer);
    await captureLoadingAndError(page, 'bookings/list', /view=past/, () => openBookingList(page, 'Past'));
    await pressButton(page, 'Retry');
    await findText(page, 'Cancelled').waitFor();
    await captureOffline(page, 'bookings/list');
    await captureLoadingAndError(page, 'bookings/detail', /\/v1\/bookings\/.+/, () =>
      pressButton(page, /Salsa On2/),
    );
  });

  test('a linked booking that is not cached', async ({ server, openApp }) => {
    const { dancer, booking } = await createCancelledBooking(server);
    const page = await openApp(dancer);
    await captureLoadingAndError(page, 'bookings/detail-link', /\/v1\/bookings\/.+/, () =>
      page.goto(`${page.url()}?link=eightcount://bookings/${booking.id}`),
    );
  });

  for (const { name, viewName, createBooking } of BOOKING_STATES) {
    test(`a booking in the state ${name}`, async ({ server, openApp }) => {
      const fixture = await createBooking(server);
      for (const role of ['dancer', 'instructor']) {
        const page = await openApp(fixture[role]);
        await openBooking(page, viewName);
        await captureScreen(page, `bookings/detail-${name}-${role}`);
      }
    });
  }

  test('cancelling with a refund', async ({ server, openApp }) => {
    const page = await openApp((await createConfirmedBooking(server)).dancer);
    await openBooking(page, 'Upcoming');
    await captureOffline(page, 'bookings/detail');
    await pressButton(page, 'Cancel lesson');
    await captureScreen(page, 'bookings/cancel-refund');
  });

  test('the join window', async ({ server, openApp }) => {
    const { dancer } = await createConfirmedBooking(server);
    await server.freezeClock('2027-01-18T22:53:00Z');
    const page = await openApp(dancer);
    await openBooking(page, 'Upcoming');
    await captureScreen(page, 'bookings/detail-join-open');
    await pressButton(page, 'Cancel lesson');
    await captureScreen(page, 'bookings/cancel-no-refund');
  });

  test('rescheduling', async ({ server, openApp }) => {
    const page = await openApp((await createConfirmedBooking(server)).instructor);
    await openBooking(page, 'Upcoming');
    await captureLoadingAndError(page, 'bookings/reschedule', /\/slots/, () =>
      pressButton(page, 'Reschedule'),
    );
    await pressButton(page, 'Retry');
    await findOpenTimes(page).first().click();
    await captureScreen(page, 'bookings/reschedule');
    await captureOffline(page, 'bookings/reschedule');
  });

  test('the instructor’s notes', async ({ server, openApp }) => {
    const { instructor } = await createCompletedBooking(server, { dancerNote: 'Cross-body leads.' });
    const page = await openApp(instructor);
    await openBooking(page, 'Past');
    await pressButton(page, 'Add notes');
    await page
      .getByRole('textbox')
      .fill('Lovely timing today. Keep your steps small, and practise the right turn to a slow song.');
    await captureScreen(page, 'bookings/notes-sheet');
    await pressButton(page, 'Save notes');
    await page.getByRole('button', { name: 'Edit' }).waitFor();
    await captureScreen(page, 'bookings/detail-notes');
  });

  test('the longest text', async ({ server, openApp }) => {
    const displayName = 'Maximiliana-Wilhelmina Featherstonehaugh de la Cruz';
    const instructor = await createInstructor(server, {
      displayName,
      timeZone: 'America/Argentina/Buenos_Aires',
    });
    const dancer = await createDancer(server, { displayName, timeZone: 'Asia/Kuala_Lumpur' });
    const title = 'Musicality, body movement and partnerwork for dancers who outgrew the basic step';
    const danceClass = await createClass(instructor, { title, priceMinor: 99_999 });
    await requestSlot(dancer, danceClass, { dancerNote: 'Turns and musicality too '.repeat(20) });

    const instructorPage = await openApp(instructor);
    await instructorPage.getByRole('button', { name: 'Decline' }).waitFor();
    await captureScreen(instructorPage, 'dashboard/dashboard-longest');
    await pressButton(instructorPage, 'Decline');
    await captureScreen(instructorPage, 'bookings/decline-longest');

    const page = await openApp(dancer);
    await openBooking(page, 'Pending', /Musicality/);
    await captureScreen(page, 'bookings/detail-longest');
    await pressButton(page, 'Back');
    await captureScreen(page, 'bookings/list-longest');
    await openTab(page, 'Browse');
    await openClassCalendar(page, /Musicality/);
    await findOpenTimes(page).first().click();
    await captureScreen(page, 'checkout/calendar-longest');
    await pressButton(page, /^Request/);
    await captureScreen(page, 'checkout/checkout-longest');
  });
});
