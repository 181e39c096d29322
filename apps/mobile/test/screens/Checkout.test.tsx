import { screen } from '@testing-library/react-native';
import { createBookableClass, requestSlot } from '../../../server/test/support/bookingFactories';
import { createDancer } from '../../../server/test/support/userFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const MONDAY_RULES = [{ weekday: 1, startLocal: '18:00', endLocal: '20:00' }];
const NOTE_LABEL = 'What do you want to work on?';

async function openClassPage() {
  const fixture = await createBookableClass(server, { rules: MONDAY_RULES });
  const device = await renderApp(server, fixture.dancer);
  await pressButton(/Salsa On2 from step one/);
  return { ...fixture, device };
}

async function selectSlot() {
  const fixture = await openClassPage();
  await pressButton('Pick a time');
  await pressControl('radio', /Mon 18:00 New York/);
  return fixture;
}

async function openCheckout() {
  const fixture = await selectSlot();
  await pressButton('Request · $48');
  return fixture;
}

async function addNote(text) {
  await pressButton('Add note');
  await fillField(NOTE_LABEL, text);
}

async function approveTakenSlot() {
  const fixture = await openCheckout();
  await requestSlot(await createDancer(server), fixture.danceClass);
  await pressButton('Approve $48.00 hold');
}

describe('class calendar', () => {
  test('shows a skeleton while the slots load', async () => {
    const { device } = await openClassPage();
    device.network.injectFault(/slots/, 'stall');

    await pressButton('Pick a time');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads the slots on Retry after an error', async () => {
    const { device } = await openClassPage();
    const clearFault = device.network.injectFault(/slots/, 'fail');
    await pressButton('Pick a time');
    await screen.findByText('This didn’t load');
    clearFault();

    await pressButton('Retry');

    expect(await screen.findByText('2 open times')).toBeOnTheScreen();
  });

  test('shows an empty state for a class without slots', async () => {
    const { instructor, danceClass } = await openClassPage();
    await instructor.put(`/v1/classes/${danceClass.id}/availability`, { rules: [] });

    await pressButton('Pick a time');

    expect(await screen.findByText('Check back soon, or ask for a time that suits you.')).toBeOnTheScreen();
  });

  test('warns that the lesson is on the dancer’s next day', async () => {
    await selectSlot();

    expect(screen.getByText('Monday evening there is Tuesday in Berlin.')).toBeOnTheScreen();
  });

  test('selects the first open date of the next month', async () => {
    await selectSlot();

    await pressButton('Next month');

    expect(screen.getByRole('radio', { name: 'Monday 1 February' })).toBeChecked();
  });

  test('disables Request while offline', async () => {
    const { device } = await selectSlot();

    device.network.setOnline(false);

    await screen.findByText('You’re offline. Connect to request this time.');
    expect(screen.getByRole('button', { name: 'Request · $48' })).toBeDisabled();
  });

  test('shows Lisbon time on resume after the device moved there from Berlin', async () => {
    const { device } = await selectSlot();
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
    await openCheckout();

    expect(await screen.findByText(/No answer by Fri 15 Jan, 15:00 your time/)).toBeOnTheScreen();
  });

  test('says that a lesson exactly 24 hours away has no refund', async () => {
    await server.freezeClock('2027-01-17T23:00:00Z');

    await openCheckout();

    expect(await screen.findByText('No refund once Lucía confirms')).toBeOnTheScreen();
  });

  test('opens the requested booking after approval', async () => {
    await openCheckout();

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
  });

  test('shows the note on the requested booking', async () => {
    await openCheckout();
    await addNote('<b>Turns</b> & timing');

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByText('<b>Turns</b> & timing')).toBeOnTheScreen();
  });

  test('refuses a note of 501 characters at its field', async () => {
    await openCheckout();
    await addNote('a'.repeat(501));

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 500 characters');
  });

  test('asks before discarding a note', async () => {
    await openCheckout();
    await addNote('Turns');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the note when the authorization is declined', async () => {
    await openCheckout();
    await addNote('Turns');
    await server.failNextPaymentCall('authorize', 'decline');

    await pressButton('Approve $48.00 hold');

    await screen.findByText('Payment could not be completed, try again');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Turns');
  });

  test('shows the new terms when the price changed', async () => {
    const { instructor, danceClass } = await openCheckout();
    await instructor.patch(`/v1/classes/${danceClass.id}`, { priceMinor: 5200 });

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByText('Now $52.00 for 60 min')).toBeOnTheScreen();
  });

  test('opens the same booking when a request is retried after a lost response', async () => {
    const { device, dancer } = await openCheckout();
    const clearFault = device.network.injectFault(/POST \/v1\/bookings/, 'lose_response');
    await pressButton('Approve $48.00 hold');
    await screen.findByText(/Can’t reach Eightcount/);
    clearFault();

    await pressButton('Approve $48.00 hold');

    await screen.findByText('Requested');
    const response = await dancer.get('/v1/bookings?role=dancer&view=pending');
    expect(response.body.items).toHaveLength(1);
  });

  test('offers the nearest open time when the slot was just taken', async () => {
    await approveTakenSlot();

    expect(await screen.findByRole('radio', { name: /Mon 18 Jan, 19:00 New York/ })).toBeChecked();
  });

  test('requests the other time that the dancer chose for a taken slot', async () => {
    await approveTakenSlot();
    await pressButton('Request this time');

    await pressButton('Approve $48.00 hold');

    expect(await screen.findByRole('listitem', { name: /Your lesson/ })).toHaveTextContent(/19 Jan, 01:00/);
  });
});
