import { screen } from '@testing-library/react-native';
import {
  createConfirmedBooking,
  createRequestedBooking,
} from '../../../server/test/support/bookingFactories';
import { createLessonAt, enterRoom } from '../../../server/test/support/callSockets';
import {
  createDeclinedBooking,
  createProposedReschedule,
  runJobsAt,
} from '../../../server/test/support/lifecycleFactories';
import { pressButton } from '../support/actions';
import { openBooking, openBookingList } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderTimelineWithFault(mode) {
  const device = await renderApp(server, (await createConfirmedBooking(server)).dancer);
  device.network.injectFault(/bookings\/.*\/events/, mode);
  await openBookingList('Upcoming');
  await pressButton(/Salsa On2 from step one/);
}

test.each([
  ['requested', createRequestedBooking, 'Pending', /^You requested.*12 Jan, 15:00.*\$48\.00 held$/],
  ['confirmed', createConfirmedBooking, 'Upcoming', /^Lucía confirmed.*\$48\.00 paid$/],
  ['declined', createDeclinedBooking, 'Past', /^Lucía declined.*Hold released$/],
])('has the event of a %s booking with its payment', async (_status, createBooking, viewName, expected) => {
  await renderApp(server, (await createBooking(server)).dancer);

  await openBooking(viewName);

  expect(screen.getByRole('listitem', { name: expected })).toBeOnTheScreen();
});

test('has a no-show with its refund', async () => {
  const { dancer, booking } = await createLessonAt(server, '23:00');
  await enterRoom(server.url, dancer, booking);
  await server.freezeClock('2027-01-18T23:15:00Z');
  await dancer.post(`/v1/bookings/${booking.id}/no-show`);
  await renderApp(server, dancer);

  await openBooking('Past');

  expect(screen.getByRole('listitem', { name: /^You reported a no-show/ })).toHaveTextContent(
    /\$48\.00 refunded$/,
  );
});

test('has a proposal that expired', async () => {
  const { dancer } = await createProposedReschedule(server);
  await runJobsAt(server, '2027-01-17T23:01:00Z');
  await renderApp(server, dancer);

  await openBooking('Upcoming');

  expect(screen.getByRole('listitem', { name: /^Proposal expired/ })).toBeOnTheScreen();
});

test('shows a skeleton while the events load', async () => {
  await renderTimelineWithFault('stall');

  expect(await screen.findByLabelText('Loading this booking’s history')).toBeOnTheScreen();
});

test('offers Retry when the events fail to load', async () => {
  await renderTimelineWithFault('fail');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
