import { screen, waitFor } from '@testing-library/react-native';
import { createBookableClass, requestSlot } from '../../../server/test/support/bookingFactories';
import { MONDAY_RULE } from '../../../server/test/support/teachingFactories';
import { createDancer } from '../../../server/test/support/userFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const NOTE_LABEL = 'What do you want to work on?';

async function renderClassPage() {
  const fixture = await createBookableClass(server, { rules: [MONDAY_RULE] });
  const device = await renderApp(server, fixture.dancer);
  await pressButton(/Salsa On2 from step one/);
  return { ...fixture, device };
}

async function renderSelectedSlot() {
  const fixture = await renderClassPage();
  await pressButton('Pick a time');
  await pressControl('radio', /Mon 18:00 New York/);
  return fixture;
}

async function renderCheckout() {
  const fixture = await renderSelectedSlot();
  await pressButton('Request · $48');
  return fixture;
}

async function addNote(text) {
  await pressButton('Add note');
  await fillField(NOTE_LABEL, text);
}

async function renderSlotTakenSheet() {
  const fixture = await renderCheckout();
  await requestSlot(await createDancer(server), fixture.danceClass);
  await pressButton('Approve $48.00 hold');
}

describe('class calendar', () => {
  test('shows a skeleton while the slots load', async () => {
    const { device } = await renderClassPage();
    device.network.injectFault(/slots/, 'stall');

    await pressButton('Pick a time');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads the slots on Retry after an error', async () => {
    const { device } = await renderClassPage();
    device.network.injectFault(/slots/, 'fail');
    await pressButton('Pick a time');
    await screen.findByText('This didn’t load');
    device.network.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('2 open times')).toBeOnTheScreen();
  });

  test('shows an empty state for a class without slots', async () => {
    const { instructor, danceClass } = await renderClassPage();
    await instructor.put(`/v1/classes/${danceClass.id}/availability`, { rules: [] });

    await pressButton('Pick a time');

    expect(await screen.findByText('Check back soon, or ask for a time that suits you.')).toBeOnTheScreen();
  });

  test('warns that the lesson is on the dancer’s next day', async () => {
    await renderSelectedSlot();

    expect(screen.getByText('Monday evening there is Tuesday in Berlin.')).toBeOnTheScreen();
  });

  test('selects the first open date of the next month', async () => {
    await renderSelectedSlot();

    await pressButton('Next month');

    expect(screen.getByRole('radio', { name: 'Monday 1 February' })).toBeChecked();
  });

  test('disables Request while offline', async () => {
    const { device } = await renderSelectedSlot();

    device.network.setOnline(false);

    await screen.findByText('You’re offline. Connect to request this time.');
    expect(screen.getByRole('button', { name: 'Request · $48' })).toBeDisabled();
  });

  test('shows Lisbon time on resume after the device moved there from Berlin', async () => {
    const { device } = await renderSelectedSlot();
    device.appLifecycle.setForeground(false);
    device.localization.updateSettings({ timeZone: 'Europe/Lisbon' });

    device.appLifecycle.setForeground(true);

    expect(
      await screen.findByRole('radio', { name: /Mon 18:00 New York.*23:00 your time/ }),
    ).toBeOnTheScreen();
  });
});

describe('Checkout', () => {
  test('shows the confirmation deadline in the dancer’s zone', async () => {
    await renderCheckout();

    expect(await screen.findByText(/No answer by Fri 15 Jan, 15:00 your time/)).toBeOnTheScreen();
  });

  test('says that a lesson exactly 24 hours away has no refund', async () => {
    await server.freezeClock('2027-01-17T23:00:00Z');

    await renderCheckout();

    expect(await screen.findByText('No refund once Lucía confirms')).toBeOnTheScreen();
  });

  test('opens the requested booking after approval', async () => {
    await renderCheckout();

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
  });

  test('shows that the approval is in progress', async () => {
    const { device } = await renderCheckout();
    device.network.injectFault(/POST \/v1\/bookings/, 'stall');

    await pressButton('Approve $48.00 hold');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Approve $48.00 hold' })).toBeBusy());
  });

  test('disables the approval while offline', async () => {
    const { device } = await renderCheckout();

    device.network.setOnline(false);

    await screen.findByText('You’re offline. Connect to request this time.');
    expect(screen.getByRole('button', { name: 'Approve $48.00 hold' })).toBeDisabled();
  });

  test('says that a class that was deleted meanwhile is not available', async () => {
    const { instructor, danceClass } = await renderCheckout();
    await instructor.delete(`/v1/classes/${danceClass.id}`);

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });

  test('shows the note on the requested booking', async () => {
    await renderCheckout();
    await addNote('<b>Turns</b> & timing');

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByText('<b>Turns</b> & timing')).toBeOnTheScreen();
  });

  test('refuses a note of 501 characters at its field', async () => {
    await renderCheckout();
    await addNote('a'.repeat(501));

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 500 characters');
  });

  test('asks before discarding a note', async () => {
    await renderCheckout();
    await addNote('Turns');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the note when the authorization is declined', async () => {
    await renderCheckout();
    await addNote('Turns');
    await server.failNextPaymentCall('authorize', 'decline');

    await pressButton('Approve $48.00 hold');

    await screen.findByText('Payment could not be completed, try again');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Turns');
  });

  test('shows the new terms when the price changed', async () => {
    const { instructor, danceClass } = await renderCheckout();
    await instructor.patch(`/v1/classes/${danceClass.id}`, { priceMinor: 5200 });

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByText('Now $52.00 for 60 min')).toBeOnTheScreen();
  });

  test('opens the same booking when a request is retried after a lost response', async () => {
    const { device, dancer } = await renderCheckout();
    device.network.injectFault(/POST \/v1\/bookings/, 'lose_response');
    await pressButton('Approve $48.00 hold');
    await screen.findByText(/Can’t reach Eightcount/);
    device.network.clearFaults();

    await pressButton('Approve $48.00 hold');

    await screen.findByText('Requested');
    const response = await dancer.get('/v1/bookings?role=dancer&view=pending');
    expect(response.body.items).toHaveLength(1);
  });

  test('offers the nearest open time when the slot was just taken', async () => {
    await renderSlotTakenSheet();

    expect(await screen.findByRole('radio', { name: /Mon 18 Jan, 19:00 New York/ })).toBeChecked();
  });

  test('requests the other time that the dancer chose for a taken slot', async () => {
    await renderSlotTakenSheet();
    await pressButton('Request this time');

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByRole('listitem', { name: /Your lesson/ })).toHaveTextContent(/19 Jan, 01:00/);
  });
});
