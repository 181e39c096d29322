import { screen } from '@testing-library/react-native';
import { createBookableClass, requestSlot } from '../../../server/test/support/bookingFactories';
import { createDancer } from '../../../server/test/support/userFactories';
import { pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function openCheckout() {
  const fixture = await createBookableClass(server, {
    rules: [{ weekday: 1, startLocal: '18:00', endLocal: '20:00' }],
  });
  const device = await renderApp(server, fixture.dancer);
  await pressButton(/Salsa On2 from step one/);
  await pressButton('Pick a time');
  await pressControl('radio', /Mon 18:00 New York/);
  await pressButton('Request · $48');
  return { ...fixture, device };
}

test('shows the confirmation deadline in the dancer’s zone', async () => {
  await openCheckout();

  expect(await screen.findByText(/No answer by Fri 15 Jan, 15:00 your time/)).toBeOnTheScreen();
});

test('opens the requested booking after approval', async () => {
  await openCheckout();

  await pressButton('Approve $48.00 hold');

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
});

test('offers the nearest open time when the slot was just taken', async () => {
  const { danceClass } = await openCheckout();
  await requestSlot(await createDancer(server), danceClass);

  await pressButton('Approve $48.00 hold');

  expect(await screen.findByRole('radio', { name: /Mon 18 Jan, 19:00 New York/ })).toBeChecked();
});
