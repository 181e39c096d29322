import { fireEvent, screen } from '@testing-library/react-native';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
} from '../../../server/test/support/bookingFactories';
import { createCompletedBooking } from '../../../server/test/support/lifecycleFactories';
import { pressButton } from '../support/actions';
import { advanceClocks } from '../support/clocks';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderDashboardWithFault(pattern, mode) {
  const { instructor } = await createRequestedBooking(server);
  return renderApp(server, instructor, ({ network }) => network.injectFault(pattern, mode));
}

async function renderDashboardAt(now, createBooking) {
  const { instructor } = await createBooking(server);
  await server.freezeClock(now);
  await renderApp(server, instructor);
}

describe('Dashboard', () => {
  test('shows a skeleton while the requests load', async () => {
    await renderDashboardWithFault(/view=pending/, 'stall');

    expect(await screen.findByLabelText('Loading your requests')).toBeOnTheScreen();
  });

  test('loads the requests on Retry after an error', async () => {
    const device = await renderDashboardWithFault(/view=pending/, 'fail');
    await screen.findByRole('alert');
    device.network.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('Hanna Weber')).toBeOnTheScreen();
  });

  test('says when there are no requests', async () => {
    await renderApp(server, (await createBookableClass(server)).instructor);

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  });

  test('counts down to a request’s expiry', async () => {
    await renderDashboardAt('2027-01-15T08:48:00Z', createRequestedBooking);
    await screen.findByText('5 h 12 min left');

    await advanceClocks(server, 1);

    expect(await screen.findByText('5 h 11 min left')).toBeOnTheScreen();
  });

  test('disables Confirm at expiresAt, before the expiry job has run', async () => {
    await renderDashboardAt('2027-01-15T14:00:00Z', createRequestedBooking);

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('disables Confirm while offline', async () => {
    const device = await renderApp(server, (await createRequestedBooking(server)).instructor);
    await screen.findByText('Hanna Weber');

    device.network.setOnline(false);

    await screen.findByText('You’re offline. Connect to answer this request.');
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('adds a confirmed request to the upcoming earnings', async () => {
    await renderApp(server, (await createRequestedBooking(server)).instructor);

    await pressButton('Confirm');

    expect(await screen.findByText('$40.80 upcoming')).toBeOnTheScreen();
  });

  test('explains a declined capture', async () => {
    await renderApp(server, (await createRequestedBooking(server)).instructor);
    await server.failNextPaymentCall('capture', 'decline');

    await pressButton('Confirm');

    expect(await screen.findByText('You can confirm once Hanna renews the payment.')).toBeOnTheScreen();
  });

  test('removes a declined request', async () => {
    await renderApp(server, (await createRequestedBooking(server)).instructor);
    await pressButton('Decline');

    await pressButton('Decline request');

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  });

  test('names the next lesson on a day without one', async () => {
    await renderApp(server, (await createConfirmedBooking(server)).instructor);

    expect(await screen.findByText('Next: Mon 18 Jan, 18:00 with Hanna')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-18T21:41:00Z', 'Join, starts in 1 h 19 min'],
    ['2027-01-18T22:50:00Z', 'Join'],
  ])('labels today’s lesson at %s with %s', async (now, expected) => {
    await renderDashboardAt(now, createConfirmedBooking);

    expect(await screen.findByRole('button', { name: expected })).toBeOnTheScreen();
  });

  test('shows the total of the month that is selected in the chart', async () => {
    await renderDashboardAt('2027-02-10T14:00:00Z', createCompletedBooking);
    const chart = await screen.findByLabelText('Earnings by month');

    await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: 'January, $40.80' });
  });
});

describe('Earnings', () => {
  test('shows a skeleton while the lessons load', async () => {
    await renderDashboardWithFault(/earnings\/lessons/, 'stall');

    await pressButton('Earnings and payouts');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers Retry when the lessons fail to load', async () => {
    await renderDashboardWithFault(/earnings\/lessons/, 'fail');

    await pressButton('Earnings and payouts');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('says that it is offline when no lessons are cached', async () => {
    const device = await renderApp(server, (await createBookableClass(server)).instructor);
    await screen.findByText('January so far');
    device.network.setOnline(false);

    await pressButton('Earnings and payouts');

    expect(await screen.findByText('Connect to the internet to see this.')).toBeOnTheScreen();
  });

  test('lists no earnings for a request', async () => {
    await renderApp(server, (await createRequestedBooking(server)).instructor);

    await pressButton('Earnings and payouts');

    expect(await screen.findByText('No earnings yet')).toBeOnTheScreen();
  });

  test.each([
    [/^Pending/, 'confirmed', createConfirmedBooking],
    [/^Available/, 'completed', createCompletedBooking],
  ])('adds to the balance %s for a %s lesson', async (balanceName, _status, createBooking) => {
    await renderApp(server, (await createBooking(server)).instructor);

    await pressButton('Earnings and payouts');

    expect(await screen.findByRole('group', { name: balanceName })).toHaveTextContent(/\$40\.80/);
  });

  test('itemizes a lesson', async () => {
    await renderApp(server, (await createCompletedBooking(server)).instructor);

    await pressButton('Earnings and payouts');

    expect(await screen.findByRole('button', { name: /Hanna Weber/ })).toHaveTextContent(
      /\$40\.80.*\$48\.00 − \$7\.20 fee/,
    );
  });
});
