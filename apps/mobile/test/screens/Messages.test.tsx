import { screen, waitFor } from '@testing-library/react-native';
import { createRequestedBooking } from '../../../server/test/support/bookingFactories';
import { createUnreadConversation, sendMessage } from '../../../server/test/support/messagingFactories';
import { createDancer, createInstructor } from '../../../server/test/support/userFactories';
import { fillField, pressButton } from '../support/actions';
import { openTab } from '../support/navigation';
import { renderApp, renderTab, renderThread } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

describe('conversation list', () => {
  async function renderListWithFault(mode) {
    const { dancer } = await createUnreadConversation(server);
    return renderTab(server, dancer, 'Messages', ({ network }) =>
      network.injectFault(/GET \/v1\/conversations/, mode),
    );
  }

  test('shows a skeleton while loading', async () => {
    await renderListWithFault('stall');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    const device = await renderListWithFault('fail');
    await screen.findByText('This didn’t load');
    device.network.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('Socks are perfect.')).toBeOnTheScreen();
  });

  test('offers Browse when there are no conversations', async () => {
    await renderApp(server, await createDancer(server));

    await openTab('Messages');

    expect(await screen.findByRole('button', { name: 'Browse classes' })).toBeOnTheScreen();
  });

  test('names the members’ next lesson in the reader’s zone', async () => {
    const { dancer } = await createUnreadConversation(server, await createRequestedBooking(server));
    await renderApp(server, dancer);

    await openTab('Messages');

    expect(await screen.findByText('Salsa · Requested for Tue 19 Jan')).toBeOnTheScreen();
  });

  test('filters by name', async () => {
    const { dancer } = await createUnreadConversation(server);
    const instructor = await createInstructor(server, { displayName: 'Mateo Ferrari' });
    await createUnreadConversation(server, { dancer, instructor });
    await renderTab(server, dancer, 'Messages');
    await screen.findByText('Mateo Ferrari');

    await fillField('Search by name', 'lucia');

    await waitFor(() => expect(screen.getByText(/Reyes|Ferrari/)).toHaveTextContent('Lucía Reyes'));
  });

  test('says when no name matches', async () => {
    await renderTab(server, (await createUnreadConversation(server)).dancer, 'Messages');

    await fillField('Search by name', 'mateo');

    expect(await screen.findByText('Nobody by that name')).toBeOnTheScreen();
  });

  test('counts an incoming message on the tab', async () => {
    const { dancer, instructor, conversation } = await createUnreadConversation(server);
    await renderApp(server, dancer);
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
});
