import { screen, waitFor } from '@testing-library/react-native';
import { createRequestedBooking } from '../../../server/test/support/bookingFactories';
import { createUnreadConversation, sendMessage } from '../../../server/test/support/messagingFactories';
import { createDancer, createInstructor } from '../../../server/test/support/userFactories';
import { fillField, pressButton } from '../support/actions';
import {
  findTextStyle,
  openMessagesTab,
  renderConversation,
  renderThread,
} from '../support/messagingActions';
import { createDevice, launchApp, renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { setUpThreadEnvironment } from '../support/threadEnvironment';

const server = setUpTestServer();
setUpThreadEnvironment();

describe('conversation list', () => {
  async function openListWithFault(mode) {
    const device = await createDevice(server, (await createUnreadConversation(server)).dancer);
    const clearFault = device.network.injectFault(/GET \/v1\/conversations/, mode);
    await launchApp(device);
    await openMessagesTab();
    return clearFault;
  }

  async function openListOfTwo() {
    const fixture = await createUnreadConversation(server);
    const instructor = await createInstructor(server, { displayName: 'Mateo Ferrari' });
    await server.freezeClock('2027-01-12T14:01:00Z');
    await renderConversation(server, {
      dancer: fixture.dancer,
      instructor,
      text: 'Could we move to Saturday?',
    });
    await openMessagesTab();
    await screen.findByText('Mateo Ferrari');
    return fixture;
  }

  test('shows a skeleton while loading', async () => {
    await openListWithFault('stall');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    const clearFault = await openListWithFault('fail');
    await screen.findByText('This didn’t load');
    clearFault();

    await pressButton('Retry');

    expect(await screen.findByText('Socks are perfect.')).toBeOnTheScreen();
  });

  test('offers Browse when there are no conversations', async () => {
    await renderApp(server, await createDancer(server));

    await openMessagesTab();

    expect(await screen.findByRole('button', { name: 'Browse classes' })).toBeOnTheScreen();
  });

  test('names the members’ next lesson in the reader’s zone', async () => {
    await renderConversation(server, await createRequestedBooking(server));

    await openMessagesTab();

    expect(await screen.findByText('Salsa · Requested for Tue 19 Jan')).toBeOnTheScreen();
  });

  test('filters by name', async () => {
    await openListOfTwo();

    await fillField('Search by name', 'lucia');

    await waitFor(() => expect(screen.getByText(/Reyes|Ferrari/)).toHaveTextContent('Lucía Reyes'));
  });

  test('counts an incoming message on the tab', async () => {
    const { instructor, conversation } = await renderConversation(server);
    await screen.findByRole('tab', { name: 'Messages, 1 unread' });

    await sendMessage(instructor, conversation);

    expect(await screen.findByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
  });

  test('clears the tab’s count after the thread is read', async () => {
    await renderThread(server);

    await pressButton('Back');

    await waitFor(() =>
      expect(screen.getByRole('tab', { name: /^Messages/ })).toHaveAccessibleName('Messages'),
    );
  });

  test('does not render another row again when a message reorders the list', async () => {
    const { instructor, conversation } = await openListOfTwo();
    const style = await findTextStyle('Mateo Ferrari');
    await server.freezeClock('2027-01-12T14:02:00Z');

    await sendMessage(instructor, conversation, { text: 'See you there!' });

    await screen.findByText('See you there!');
    expect(await findTextStyle('Mateo Ferrari')).toBe(style);
  });
});
