import { screen } from '@testing-library/react-native';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../../../server/test/support/bookingFactories';
import { createProposedReschedule } from '../../../server/test/support/lifecycleFactories';
import { createDancer } from '../../../server/test/support/userFactories';
import { pressButton, pressControl } from '../support/actions';
import { openBooking, openBookingList } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderConfirmedBooking(role) {
  const fixture = await createConfirmedBooking(server);
  const device = await renderApp(server, fixture[role]);
  await openBooking('Upcoming');
  return { ...fixture, device };
}

describe('Bookings', () => {
  test('shows a skeleton while the list loads', async () => {
    const device = await renderApp(server, await createDancer(server));
    device.network.injectFault(/view=past/, 'stall');

    await openBookingList('Past');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers Retry when the list fails to load', async () => {
    const device = await renderApp(server, await createDancer(server));
    device.network.injectFault(/view=past/, 'fail');

    await openBookingList('Past');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('leads from an empty list to Browse', async () => {
    await renderApp(server, (await createBookableClass(server)).dancer);
    await openBookingList('Upcoming');

    await pressButton('Find a class');

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });

  test('leads from an empty Upcoming list to a pending request', async () => {
    await renderApp(server, (await createRequestedBooking(server)).dancer);
    await openBookingList('Upcoming');

    await pressButton('See 1 open request');

    expect(await screen.findByText('Lucía has 3 days to confirm')).toBeOnTheScreen();
  });

  test('lists a lesson under its week', async () => {
    await renderApp(server, (await createConfirmedBooking(server)).dancer);

    await openBookingList('Upcoming');

    expect(await screen.findByRole('heading', { name: 'Next week' })).toBeOnTheScreen();
  });

  test('keeps the list under a banner while offline', async () => {
    const device = await renderApp(server, (await createConfirmedBooking(server)).dancer);
    await openBookingList('Upcoming');
    await screen.findByText('Confirmed');

    device.network.setOnline(false);

    await screen.findByText('You’re offline');
    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  });

  test('shows Lisbon time on resume after the device moved there from Berlin', async () => {
    const device = await renderApp(server, (await createConfirmedBooking(server)).dancer);
    await openBookingList('Upcoming');
    await screen.findByText('Tue 19 Jan, 00:00 your time');
    device.appLifecycle.setForeground(false);
    device.localization.updateSettings({ timeZone: 'Europe/Lisbon' });

    device.appLifecycle.setForeground(true);

    expect(await screen.findByText('Mon 18 Jan, 23:00 your time')).toBeOnTheScreen();
  });

  test('opens the other party’s proposal from its notice', async () => {
    await renderApp(server, (await createProposedReschedule(server)).instructor);
    await openBookingList('Upcoming');

    await pressButton('Respond');

    expect(await screen.findByText(/Wed 20 Jan, 18:00 your time\sThu 00:00 Berlin/)).toBeOnTheScreen();
  });
});

describe('Reschedule', () => {
  test('shows a skeleton while the slots load', async () => {
    const { device } = await renderConfirmedBooking('dancer');
    device.network.injectFault(/slots/, 'stall');

    await pressButton('Reschedule');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers Retry when the slots fail to load', async () => {
    const { device } = await renderConfirmedBooking('dancer');
    device.network.injectFault(/slots/, 'fail');

    await pressButton('Reschedule');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shows an empty state for a class without other slots', async () => {
    const { instructor, danceClass } = await renderConfirmedBooking('dancer');
    await instructor.put(`/v1/classes/${danceClass.id}/availability`, { rules: [] });

    await pressButton('Reschedule');

    expect(await screen.findByText('No other open times')).toBeOnTheScreen();
  });

  test('shows the instructor each slot in the dancer’s zone', async () => {
    await renderConfirmedBooking('instructor');

    await pressButton('Reschedule');

    expect(await screen.findByRole('radio', { name: /Tue 22:00 New York/ })).toHaveTextContent(
      /Wed 04:00 Berlin/,
    );
  });

  test('returns to the booking with the proposed time', async () => {
    await renderConfirmedBooking('dancer');
    await pressButton('Reschedule');
    await pressControl('radio', /Tue 22:00 New York/);

    await pressButton('Propose this time');

    expect(await screen.findByRole('listitem', { name: /You proposed/ })).toHaveTextContent(
      /Wed 13 Jan, 04:00 your time/,
    );
  });

  test('keeps the selected slot when the proposal fails', async () => {
    const { device } = await renderConfirmedBooking('dancer');
    await pressButton('Reschedule');
    await pressControl('radio', /Tue 22:00 New York/);
    device.network.injectFault(/POST .*reschedules/, 'fail');

    await pressButton('Propose this time');

    await screen.findByText(/Can’t reach Eightcount/);
    expect(screen.getByRole('radio', { name: /Tue 22:00 New York/ })).toBeChecked();
  });

  test.each([
    ['instructor', 'Accept', 'Moved to Wed 20 Jan, 18:00 your time'],
    ['instructor', 'Keep old time', 'You kept the time'],
    ['dancer', 'Withdraw proposal', 'You withdrew it'],
  ])('records the %s’s answer %s in the timeline', async (role, label, expected) => {
    await renderApp(server, (await createProposedReschedule(server))[role]);
    await openBooking('Upcoming');

    await pressButton(label);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('refuses a proposal whose slot was taken meanwhile', async () => {
    const { instructor, danceClass, reschedule } = await createProposedReschedule(server);
    await requestSlot(await createDancer(server), danceClass, { startUtc: reschedule.newStartUtc });
    await renderApp(server, instructor);
    await openBooking('Upcoming');

    await pressButton('Accept');

    expect(await screen.findByRole('alert')).toHaveTextContent('Slot just taken. Pick another time.');
  });

  test('is disabled while a proposal is pending', async () => {
    await renderApp(server, (await createProposedReschedule(server)).dancer);

    await openBooking('Upcoming');

    expect(screen.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
  });

  test('is disabled while offline', async () => {
    const { device } = await renderConfirmedBooking('dancer');

    device.network.setOnline(false);

    await screen.findByText('Connect to make changes.');
    expect(screen.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
  });
});
