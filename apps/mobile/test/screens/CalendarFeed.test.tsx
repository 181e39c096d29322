import { screen, waitFor } from '@testing-library/react-native';
import { createDancer } from '../../../server/test/support/userFactories';
import { pressButton } from '../support/actions';
import { openProfileRow } from '../support/navigation';
import { renderApp, renderProfileRow } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const FEED_URL_PATTERN = /\/calendars\/[\w-]+\.ics$/;

const server = setUpTestServer();

async function renderExistingFeed() {
  const dancer = await createDancer(server);
  const { body: feed } = await dancer.post('/v1/me/calendar-feed');
  const device = await renderProfileRow(server, dancer, 'Calendar');
  return { device, feed };
}

test('shows a skeleton while loading', async () => {
  const { network } = await renderApp(server, await createDancer(server));
  network.injectFault(/calendar-feed/, 'stall');

  await openProfileRow('Calendar');

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows an error if the feed does not load', async () => {
  const { network } = await renderApp(server, await createDancer(server));
  network.injectFault(/calendar-feed/, 'fail');

  await openProfileRow('Calendar');

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
});

test('disables creating a link while offline', async () => {
  const { network } = await renderProfileRow(server, await createDancer(server), 'Calendar');
  const button = await screen.findByRole('button', { name: 'Create calendar link' });

  network.setOnline(false);

  await waitFor(() => expect(button).toBeDisabled());
});

test('shows the link once it is created', async () => {
  await renderProfileRow(server, await createDancer(server), 'Calendar');

  await pressButton('Create calendar link');

  expect(await screen.findByText(FEED_URL_PATTERN)).toBeOnTheScreen();
});

test('passes the link to Google Calendar', async () => {
  const { device } = await renderExistingFeed();

  await pressButton('Add to Google Calendar');

  expect(device.links.openedUrls[0]).toMatch(
    /^https:\/\/calendar\.google\.com\/calendar\/render\?cid=webcal%3A%2F%2F.+\.ics$/,
  );
});

test('passes the link to the share sheet', async () => {
  const { device, feed } = await renderExistingFeed();

  await pressButton('Copy or share link');

  expect(device.links.sharedUrls).toEqual([feed.url]);
});

test('shows another link after a reset', async () => {
  const { feed } = await renderExistingFeed();
  await pressButton('Reset link');

  await pressButton('Create a new link');

  await waitFor(() => expect(screen.getByText(FEED_URL_PATTERN)).not.toHaveTextContent(feed.url));
});

test('offers a new link after the link is turned off', async () => {
  await renderExistingFeed();
  await pressButton('Turn off link');

  await pressButton('Turn off');

  expect(await screen.findByRole('button', { name: 'Create calendar link' })).toBeOnTheScreen();
});
