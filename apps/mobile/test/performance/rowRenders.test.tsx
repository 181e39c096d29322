import { screen, waitFor } from '@testing-library/react-native';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
} from '../../../server/test/support/bookingFactories';
import { createUnreadConversation, sendMessage } from '../../../server/test/support/messagingFactories';
import { createInstructor } from '../../../server/test/support/userFactories';
import { fillField } from '../support/actions';
import { advanceClocks } from '../support/clocks';
import { openBookingList } from '../support/navigation';
import { renderApp, renderTab, renderThread } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

/** `Text` passes a new style array each time it renders, so the same array means that its row has not rendered again. */
async function findTextStyle(text) {
  return (await screen.findByText(text)).props.style;
}

describe('a countdown tick', () => {
  test('does not render the rest of a request’s card again', async () => {
    const { instructor } = await createRequestedBooking(server);
    await server.freezeClock('2027-01-15T08:48:00Z');
    await renderApp(server, instructor);
    const style = await findTextStyle('Hanna Weber');

    await advanceClocks(server, 1);

    await screen.findByText('5 h 11 min left');
    expect(await findTextStyle('Hanna Weber')).toBe(style);
  });

  test('does not render the rest of a booking’s row again', async () => {
    const { dancer } = await createRequestedBooking(server);
    await server.freezeClock('2027-01-15T08:48:00Z');
    await renderApp(server, dancer);
    await openBookingList('Pending');
    const style = await findTextStyle('Salsa On2 from step one');

    await advanceClocks(server, 1);

    await screen.findByText('Lucía has 5 h 11 min to confirm');
    expect(await findTextStyle('Salsa On2 from step one')).toBe(style);
  });
});

describe('a keystroke', () => {
  test.each([
    ['Browse', 'Style, class or instructor'],
    ['Messages', 'Search by name'],
  ])('in the search field of %s does not render a row again', async (tabName, fieldLabel) => {
    const { dancer } = await createUnreadConversation(server, await createBookableClass(server));
    const device = await renderTab(server, dancer, tabName);
    const style = await findTextStyle('Lucía Reyes');
    device.network.injectFault(/query=l/, 'stall');

    await fillField(fieldLabel, 'l');

    expect(await findTextStyle('Lucía Reyes')).toBe(style);
  });

  test('in the composer does not render a message again', async () => {
    await renderThread(server);
    const style = await findTextStyle('Socks are perfect.');

    await fillField('Message Lucía', 'T');

    expect(await findTextStyle('Socks are perfect.')).toBe(style);
  });
});

describe('a new message', () => {
  test('does not render an earlier message again', async () => {
    const { instructor, conversation } = await renderThread(server);
    const style = await findTextStyle('Socks are perfect.');

    await sendMessage(instructor, conversation, { text: 'See you there!' });

    await screen.findByText('See you there!');
    expect(await findTextStyle('Socks are perfect.')).toBe(style);
  });

  test('that reorders the conversations does not render another row again', async () => {
    const { dancer, instructor, conversation } = await createUnreadConversation(server);
    const otherInstructor = await createInstructor(server, { displayName: 'Mateo Ferrari' });
    await server.freezeClock('2027-01-12T14:01:00Z');
    await createUnreadConversation(server, { dancer, instructor: otherInstructor });
    await renderTab(server, dancer, 'Messages');
    const style = await findTextStyle('Mateo Ferrari');
    await server.freezeClock('2027-01-12T14:02:00Z');

    await sendMessage(instructor, conversation, { text: 'See you there!' });

    await screen.findByText('See you there!');
    expect(await findTextStyle('Mateo Ferrari')).toBe(style);
  });

  test.each(['Browse', 'Bookings'])('does not render a row of %s again', async (tabName) => {
    const { dancer, instructor, conversation } = await createUnreadConversation(
      server,
      await createConfirmedBooking(server),
    );
    await renderTab(server, dancer, tabName);
    const style = await findTextStyle('Salsa On2 from step one');

    await sendMessage(instructor, conversation);

    await screen.findByRole('tab', { name: 'Messages, 2 unread' });
    expect(await findTextStyle('Salsa On2 from step one')).toBe(style);
  });
});

test('a late response with the unchanged user does not render a booking’s row again', async () => {
  const { dancer } = await createConfirmedBooking(server);
  const device = await renderTab(server, dancer, 'Bookings', ({ network }) =>
    network.injectFault(/\/me$/, 'stall'),
  );
  const style = await findTextStyle('Salsa On2 from step one');
  const storeSession = jest.spyOn(device.secureStorage, 'setItem');

  device.network.clearFaults();

  await waitFor(() => expect(storeSession).toHaveBeenCalled());
  expect(await findTextStyle('Salsa On2 from step one')).toBe(style);
});
