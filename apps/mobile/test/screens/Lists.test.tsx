import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';
import { createBookableClass, createClass } from '../../../server/test/support/bookingFactories';
import { createDailyLessons } from '../../../server/test/support/lifecycleFactories';
import { pressButton } from '../support/actions';
import { openTab } from '../support/navigation';
import { renderApp, renderTab } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

describe('paging', () => {
  /** Opens a list of 21 lessons, one a day from 1 February. A page holds 20. */
  async function renderLongList() {
    const { dancer } = await createDailyLessons(server, 21);
    return renderTab(server, dancer, 'Bookings');
  }

  /** Each of the 20 rows, and the footer, is 120 high in Jest. */
  async function scrollToEndOfFirstPage() {
    await screen.findByText('Mon 1 Feb, 01:00 your time');
    const list = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1);
    await fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: 1800 },
        contentSize: { width: 390, height: 2520 },
        layoutMeasurement: { width: 390, height: 720 },
      },
    });
  }

  test('shows the second page at the end of the first', async () => {
    await renderLongList();

    await scrollToEndOfFirstPage();

    expect(await screen.findByText('Sun 21 Feb, 01:00 your time')).toBeOnTheScreen();
  });

  test('shows the second page when the end of the first is reached during a refetch', async () => {
    const device = await renderLongList();
    await screen.findByText('Mon 1 Feb, 01:00 your time');
    device.network.injectFault(/view=upcoming/, 'stall');
    await act(() => RefreshControl.latestRef.props.onRefresh());

    await scrollToEndOfFirstPage();
    device.network.clearFaults();

    expect(await screen.findByText('Sun 21 Feb, 01:00 your time')).toBeOnTheScreen();
  });

  test('shows a spinner while the second page loads', async () => {
    const device = await renderLongList();
    device.network.injectFault(/cursor=/, 'stall');

    await scrollToEndOfFirstPage();

    expect(await screen.findByLabelText('Loading more')).toBeOnTheScreen();
  });

  test('loads the second page on Retry after an error', async () => {
    const device = await renderLongList();
    device.network.injectFault(/cursor=/, 'fail');
    await scrollToEndOfFirstPage();
    await screen.findByText(/Can’t reach Eightcount/);
    device.network.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('Sun 21 Feb, 01:00 your time')).toBeOnTheScreen();
  });
});

test('pull to refresh loads a new class', async () => {
  const { dancer, instructor } = await createBookableClass(server);
  await renderApp(server, dancer);
  await screen.findByText('Salsa On2 from step one');
  await createClass(instructor, { title: 'Shines' });

  await act(() => RefreshControl.latestRef.props.onRefresh());

  expect(await screen.findByText('Shines')).toBeOnTheScreen();
});

test.each([
  ['Browse', 'dancer', 'Salsa On2 from step one'],
  ['Dashboard', 'instructor', 'No requests waiting'],
])('a tap on the active %s tab scrolls to the top', async (tabName, role, contentText) => {
  await renderApp(server, (await createBookableClass(server))[role]);
  await screen.findByText(contentText);
  ScrollView.prototype.scrollTo.mockClear();

  await openTab(tabName);

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo.mock.lastCall).toMatchObject([{ y: 0, animated: true }]),
  );
});
