import { expect } from '@playwright/test';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
} from '../../apps/server/test/support/bookingFactories.ts';
import { getSuccessBody } from '../../apps/server/test/support/httpClient.ts';
import {
  createCompletedBooking,
  proposeReschedule,
  reloadBooking,
  runJobsAt,
} from '../../apps/server/test/support/lifecycleFactories.ts';
import { createDancer } from '../../apps/server/test/support/userFactories.ts';
import { findText, pressButton } from '../support/actions.ts';
import {
  findOpenTimes,
  MONDAY_RULES,
  openBooking,
  openBookingList,
  openClassCalendar,
  pickSlot,
} from '../support/bookingActions.ts';
import { test } from '../support/fixtures.ts';
import { swipeLeft } from '../support/swipeLeft.ts';

async function listPushTypes(server, token) {
  const { items } = await getSuccessBody(server.anonymous.get(`/dev/pushes?token=${token}`));
  return items.map((push) => push.data.type);
}

async function rescheduleBooking({ dancer, instructor, booking }, newStartUtc) {
  const reschedule = await getSuccessBody(proposeReschedule(dancer, booking, newStartUtc));
  await getSuccessBody(instructor.post(`/v1/reschedules/${reschedule.id}/accept`));
}

test('a dancer in Berlin sees a New York class’s slots in both zones', async ({ server, openApp }) => {
  const { dancer } = await createBookableClass(server, { rules: MONDAY_RULES });
  const page = await openApp(dancer);

  await openClassCalendar(page);

  await expect(findOpenTimes(page)).toHaveText([
    'Mon 18:00 New YorkTue 00:00 your time',
    'Mon 19:00 New YorkTue 01:00 your time',
  ]);
});

test('a request takes the slot with an authorized payment', async ({ server, openApp }) => {
  const { dancer } = await createBookableClass(server, { rules: MONDAY_RULES });
  const page = await openApp(dancer);
  await openClassCalendar(page);
  await pickSlot(page, 'Monday 18 January', 'Mon 18:00 New York');
  await pressButton(page, 'Request · $48');

  await pressButton(page, 'Approve $48.00 hold');

  await expect(findText(page, 'Requested')).toBeVisible();
  const { items } = await getSuccessBody(dancer.get('/v1/bookings?role=dancer&view=pending'));
  expect(items).toMatchObject([{ status: 'requested', paymentStatus: 'authorized' }]);
  const otherDancerPage = await openApp(await createDancer(server));
  await openClassCalendar(otherDancerPage);
  await expect(findOpenTimes(otherDancerPage)).toHaveText(['Mon 19:00 New YorkTue 01:00 your time']);
});

test('a confirmation turns a request into a paid lesson with a Join link', async ({ server, openApp }) => {
  const { dancer, instructor, booking } = await createRequestedBooking(server);
  const page = await openApp(instructor);

  await pressButton(page, 'Confirm');

  await expect(findText(page, 'Hanna’s lesson is confirmed')).toBeVisible();
  expect(await reloadBooking(dancer, booking)).toMatchObject({
    status: 'confirmed',
    paymentStatus: 'captured',
  });
  const dancerPage = await openApp(dancer);
  await pressButton(dancerPage, /Salsa On2 from step one/);
  await expect(dancerPage.getByRole('button', { name: 'Join video lesson' })).toBeVisible();
});

test('a request expires for both parties after 72 hours', async ({ server, openApp }) => {
  const { dancer, instructor, booking } = await createRequestedBooking(server);
  await getSuccessBody(dancer.put('/v1/me/device-token', { token: 'dancer-token', platform: 'ios' }));
  await getSuccessBody(
    instructor.put('/v1/me/device-token', { token: 'instructor-token', platform: 'android' }),
  );

  await runJobsAt(server, '2027-01-15T14:00:00Z');

  const page = await openApp(dancer);
  await openBooking(page, 'Past');
  await expect(page.getByRole('listitem').last()).toHaveText('Request expired15 Jan, 15:00Hold released');
  expect(await reloadBooking(dancer, booking)).toMatchObject({ status: 'expired', paymentStatus: 'voided' });
  expect(await listPushTypes(server, 'dancer-token')).toContain('booking_expired');
  expect(await listPushTypes(server, 'instructor-token')).toContain('booking_expired');
});

test('an accepted proposal moves the booking out of its old slot', async ({ server, openApp }) => {
  const { dancer, instructor, booking } = await createConfirmedBooking(server, {
    startUtc: '2027-01-15T14:00:00.000Z',
  });
  const dancerPage = await openApp(dancer);
  await openBooking(dancerPage, 'Upcoming');
  await pressButton(dancerPage, 'Reschedule');
  await pickSlot(dancerPage, 'Saturday 16 January', 'Sat 11:00 New York');
  await pressButton(dancerPage, 'Propose this time');
  await dancerPage.getByRole('button', { name: 'Withdraw proposal' }).waitFor();
  const instructorPage = await openApp(instructor);
  await openBooking(instructorPage, 'Upcoming');

  await pressButton(instructorPage, 'Accept');

  await expect(findText(instructorPage, 'Moved to Sat 16 Jan, 11:00 your time')).toBeVisible();
  expect(await reloadBooking(dancer, booking)).toMatchObject({
    startUtc: '2027-01-16T16:00:00.000Z',
    rescheduleCount: 1,
  });
  const otherDancerPage = await openApp(await createDancer(server));
  await openClassCalendar(otherDancerPage);
  await otherDancerPage.getByRole('radio', { name: 'Friday 15 January' }).click();
  await expect(otherDancerPage.getByRole('radio', { name: 'Fri 09:00 New York' })).toBeVisible();
});

test('Reschedule is disabled with its reason after two reschedules', async ({ server, openApp }) => {
  const fixture = await createConfirmedBooking(server);
  await rescheduleBooking(fixture, '2027-01-19T23:00:00.000Z');
  await rescheduleBooking(fixture, '2027-01-20T23:00:00.000Z');
  const page = await openApp(fixture.dancer);

  await openBooking(page, 'Upcoming');

  await expect(page.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
  await expect(page.getByText('This lesson has been moved twice, which is the limit.')).toBeVisible();
});

test('a dancer cancels a request with its swipe action', async ({ server, openApp }) => {
  const page = await openApp((await createRequestedBooking(server)).dancer, { hasTouch: true });
  await openBookingList(page, 'Pending');
  await swipeLeft(page, findText(page, 'Requested'));
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Cancel and release hold');

  await expect(findText(page, 'No open requests')).toBeVisible();
});

test('an instructor declines a request with its swipe action', async ({ server, openApp }) => {
  const page = await openApp((await createRequestedBooking(server)).instructor, { hasTouch: true });
  await openBookingList(page, 'Pending');
  await swipeLeft(page, findText(page, 'Requested'));
  await pressButton(page, 'Decline');

  await pressButton(page, 'Decline request');

  await expect(findText(page, 'No open requests')).toBeVisible();
});

test('a tap on the earnings chart selects that month', async ({ server, openApp }) => {
  const page = await openApp((await createCompletedBooking(server)).instructor);

  await findText(page, 'Nov').click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'November, $0.00');
});

test('a drag across the earnings chart selects the month where it ends', async ({ server, openApp }) => {
  const page = await openApp((await createCompletedBooking(server)).instructor);

  await findText(page, 'Jan').dragTo(findText(page, 'Oct'), { steps: 10 });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'October, $0.00');
});
