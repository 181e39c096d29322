import { act, screen, waitFor } from '@testing-library/react-native';
import { createBookableClass, createConfirmedBooking } from '../../../server/test/support/bookingFactories';
import { addConfirmedBooking } from '../../../server/test/support/lifecycleFactories';
import { fillField, joinFromLobby, pressButton } from '../support/actions';
import { openLink } from '../support/navigation';
import { renderApp, renderTab } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function openClassLink(device, danceClass) {
  await openLink(device, `/classes/${danceClass.id}`);
  await screen.findByText('Find the beat.');
}

async function renderStalledSave() {
  const { dancer, danceClass } = await createBookableClass(server);
  const device = await renderTab(server, dancer, 'Profile');
  await pressButton('Edit');
  await fillField('Your name', 'Hanna Neu');
  device.network.injectFault(/PATCH \/v1\/me/, 'stall');
  await pressButton('Save profile');
  return { device, danceClass };
}

async function renderWaitingCall() {
  const fixture = await createConfirmedBooking(server);
  const nextBooking = await addConfirmedBooking(fixture, fixture.booking.endUtc);
  await server.freezeClock(fixture.booking.startUtc);
  const device = await renderApp(server, fixture.dancer);
  const tapReminder = ({ id }) =>
    act(() =>
      device.notifications.tapNotification({
        type: 'lesson_starting',
        bookingId: id,
        userId: fixture.dancer.id,
        role: 'dancer',
      }),
    );
  await screen.findByRole('tab', { name: /Profile/ });
  await tapReminder(fixture.booking);
  await joinFromLobby();
  await screen.findByText('Waiting for Lucía');
  return { ...fixture, nextBooking, device, tapReminder };
}

test('ignores Back during a save', async () => {
  await renderStalledSave();

  await pressButton('Back');

  expect(screen.getByText('Edit your profile')).toBeOnTheScreen();
});

test('keeps a linked screen open when the form under it has saved', async () => {
  const { device, danceClass } = await renderStalledSave();
  await openClassLink(device, danceClass);

  device.network.clearFaults();

  await waitFor(() =>
    expect(screen.queryByText('Edit your profile', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Find the beat.')).toBeOnTheScreen();
});

test('returns to the running call on a tap on its reminder', async () => {
  const { device, danceClass, booking, tapReminder } = await renderWaitingCall();
  await openClassLink(device, danceClass);

  await tapReminder(booking);

  expect(await screen.findByText('Waiting for Lucía')).toBeOnTheScreen();
});

test('asks before the reminder of the next lesson ends the running call', async () => {
  const { nextBooking, tapReminder } = await renderWaitingCall();

  await tapReminder(nextBooking);

  expect(await screen.findByText('Leave the lesson?')).toBeOnTheScreen();
});
