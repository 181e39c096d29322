import { act, screen, waitFor } from '@testing-library/react-native';
import { createBookableClass, createConfirmedBooking } from '../../../server/test/support/bookingFactories';
import { addConfirmedBooking } from '../../../server/test/support/lifecycleFactories';
import { fillField, pressButton } from '../support/actions';
import { joinFromLobby } from '../support/lessonActions';
import { renderApp, renderTab } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function openClassLink(device, danceClass) {
  await act(() => device.links.receiveUrl(`eightcount://classes/${danceClass.id}`));
  await screen.findByText('Find the beat.');
}

async function startStalledSave() {
  const { dancer, danceClass } = await createBookableClass(server);
  const device = await renderTab(server, dancer, /Profile/);
  await pressButton('Edit');
  await fillField('Your name', 'Hanna Neu');
  const finishSave = device.network.injectFault(/PATCH \/v1\/me/, 'stall');
  await pressButton('Save profile');
  return { device, danceClass, finishSave };
}

async function joinCall() {
  const parties = await createConfirmedBooking(server);
  const nextBooking = await addConfirmedBooking(parties, parties.booking.endUtc);
  await server.freezeClock(parties.booking.startUtc);
  const device = await renderApp(server, parties.dancer);
  const tapReminder = ({ id }) =>
    act(() =>
      device.notifications.tapNotification({
        type: 'lesson_starting',
        bookingId: id,
        userId: parties.dancer.id,
        role: 'dancer',
      }),
    );
  await screen.findByRole('tab', { name: /Profile/ });
  await tapReminder(parties.booking);
  await joinFromLobby();
  await screen.findByText('Waiting for Lucía');
  return { ...parties, nextBooking, device, tapReminder };
}

test('hides a sheet under the screen that a link opens', async () => {
  const { dancer, danceClass } = await createBookableClass(server);
  const device = await renderApp(server, dancer);
  await pressButton('Filters');
  await screen.findByText('Clear all');

  await openClassLink(device, danceClass);

  expect(screen.queryByText('Clear all', { includeHiddenElements: true })).toBeNull();
});

test('ignores Back during a save', async () => {
  await startStalledSave();

  await pressButton('Back');

  expect(screen.getByText('Edit your profile')).toBeOnTheScreen();
});

test('keeps a linked screen open when the form under it has saved', async () => {
  const { device, danceClass, finishSave } = await startStalledSave();
  await openClassLink(device, danceClass);

  finishSave();

  await waitFor(() =>
    expect(screen.queryByText('Edit your profile', { includeHiddenElements: true })).toBeNull(),
  );
  expect(screen.getByText('Find the beat.')).toBeOnTheScreen();
});

test('returns to the running call on a tap on its reminder', async () => {
  const { device, danceClass, booking, tapReminder } = await joinCall();
  await openClassLink(device, danceClass);

  await tapReminder(booking);

  expect(await screen.findByText('Waiting for Lucía')).toBeOnTheScreen();
});

test('asks before the reminder of the next lesson ends the running call', async () => {
  const { nextBooking, tapReminder } = await joinCall();

  await tapReminder(nextBooking);

  expect(await screen.findByText('Leave the lesson?')).toBeOnTheScreen();
});
