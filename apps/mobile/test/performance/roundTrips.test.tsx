import { screen, waitFor } from '@testing-library/react-native';
import { createBookableClass, createConfirmedBooking } from '../../../server/test/support/bookingFactories';
import { createReviewedBooking } from '../../../server/test/support/lifecycleFactories';
import {
  createConversation,
  createUnreadConversation,
  sendMessage,
} from '../../../server/test/support/messagingFactories';
import { pressButton } from '../support/actions';
import { waitForStoredText } from '../support/device';
import { openBooking, openBookingList, openLink, openThread } from '../support/navigation';
import { renderApp, renderTab, restartApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function stallRequests({ network }) {
  network.injectFault(/./, 'stall');
}

/** Resumes the requests that were sent so far, and stalls all later ones. */
async function completeOneRoundTrip(device) {
  device.network.clearFaults();
  stallRequests(device);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
}

describe('before any response', () => {
  test('a warm start shows Browse', async () => {
    const device = await renderApp(server, (await createBookableClass(server)).dancer);
    await waitForStoredText(device, 'Salsa On2 from step one');
    stallRequests(device);

    await restartApp(device);

    expect(await screen.findByText('Salsa On2 from step one')).toBeOnTheScreen();
  });

  test('a tapped card shows its class', async () => {
    const device = await renderApp(server, (await createBookableClass(server)).dancer);
    await screen.findByText('Salsa On2 from step one');
    stallRequests(device);

    await pressButton(/Salsa On2 from step one/);

    expect(screen.getByText('Find the beat.')).toBeOnTheScreen();
  });
});

describe('after one round trip', () => {
  async function createThreadOfTwoMessages() {
    const fixture = await createUnreadConversation(server);
    await sendMessage(fixture.dancer, fixture.conversation);
    return fixture;
  }

  test.each([
    ['Browse', 'dancer', 'Salsa On2 from step one'],
    ['Dashboard', 'instructor', '$40.80 upcoming'],
    ['Bookings', 'dancer', 'Confirmed'],
    ['Messages', 'dancer', 'No messages yet'],
    ['Profile', 'dancer', 'Contact support'],
  ])('a cold start has loaded the %s tab', async (tabName, role, expectedText) => {
    const fixture = await createConfirmedBooking(server);
    const device = await renderTab(server, fixture[role], tabName, stallRequests);

    await completeOneRoundTrip(device);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Saved classes', 'Browse', 'dancer', 'Nothing saved yet'],
    ['Filters', 'Browse', 'dancer', 'Show 1 class'],
    ['My classes', 'Dashboard', 'instructor', 'Live'],
    ['Availability', 'Dashboard', 'instructor', 'Blocked dates'],
    ['Earnings and payouts', 'Dashboard', 'instructor', /\$7\.20 fee/],
    ['Your reviews', 'Dashboard', 'instructor', 'I finally hear the two.'],
    ['Instructor profile', 'Profile', 'instructor', 'About you'],
    ['Payout account', 'Profile', 'instructor', 'Ending in 5678'],
    ['Notifications', 'Profile', 'dancer', 'Reminders'],
    ['Calendar', 'Profile', 'dancer', 'Create calendar link'],
    ['Privacy and blocked people', 'Profile', 'dancer', 'Nobody is blocked'],
    ['Delete account', 'Profile', 'dancer', 'Delete your account'],
  ])('"%s" on the %s tab has loaded', async (buttonLabel, tabName, role, expectedText) => {
    const fixture = await createReviewedBooking(server);
    const device = await renderTab(server, fixture[role], tabName, stallRequests);
    await pressButton(new RegExp(`^${buttonLabel}`));

    await completeOneRoundTrip(device);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a class page has loaded its reviews', async () => {
    const device = await renderApp(server, (await createReviewedBooking(server)).dancer);
    await screen.findByText('Salsa On2 from step one');
    stallRequests(device);
    await pressButton(/Salsa On2 from step one/);

    await completeOneRoundTrip(device);

    expect(await screen.findByText('I finally hear the two.')).toBeOnTheScreen();
  });

  test.each([
    ['calendar', 'Pick a time', /^\d+ open times$/],
    ['instructor page', /Lucía Reyes/, 'Twelve years on stage.'],
  ])('a class’s %s has loaded', async (_screenName, buttonName, expectedText) => {
    const device = await renderApp(server, (await createBookableClass(server)).dancer);
    await screen.findByText('Salsa On2 from step one');
    stallRequests(device);
    await pressButton(/Salsa On2 from step one/);
    await pressButton(buttonName);

    await completeOneRoundTrip(device);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the class editor has loaded', async () => {
    const device = await renderApp(server, (await createBookableClass(server)).instructor);
    await pressButton('My classes');
    await screen.findByText('Live');
    stallRequests(device);
    await pressButton(/Salsa On2 from step one/);

    await completeOneRoundTrip(device);

    expect(await screen.findByText('You earn')).toBeOnTheScreen();
  });

  test('a booking has loaded its review', async () => {
    const device = await renderApp(server, (await createReviewedBooking(server)).dancer);
    await openBookingList('Past');
    await screen.findByText('Completed');
    stallRequests(device);
    await pressButton(/Salsa On2 from step one/);

    await completeOneRoundTrip(device);

    expect(await screen.findByText('I finally hear the two.')).toBeOnTheScreen();
  });

  test('Reschedule has loaded its slots', async () => {
    const device = await renderApp(server, (await createConfirmedBooking(server)).dancer);
    await openBooking('Upcoming');
    stallRequests(device);
    await pressButton('Reschedule');

    await completeOneRoundTrip(device);

    expect(await screen.findByRole('radio', { name: /Tue 22:00 New York/ })).toBeOnTheScreen();
  });

  test('a thread has loaded its history', async () => {
    const device = await renderTab(server, (await createThreadOfTwoMessages()).dancer, 'Messages');
    await screen.findByText('Lucía Reyes');
    stallRequests(device);
    await openThread();

    await completeOneRoundTrip(device);

    expect(await screen.findByText('Socks are perfect.')).toBeOnTheScreen();
  });

  test('a linked thread has loaded its history', async () => {
    const { dancer, conversation } = await createThreadOfTwoMessages();
    const device = await renderApp(server, dancer, stallRequests);
    await openLink(device, `/conversations/${conversation.id}`);

    await completeOneRoundTrip(device);

    expect(await screen.findByText('Socks are perfect.')).toBeOnTheScreen();
  });

  test('a linked thread has loaded its booking card', async () => {
    const { dancer, booking, conversation } = await createConversation(
      server,
      await createReviewedBooking(server),
    );
    await sendMessage(dancer, conversation, { attachment: { type: 'booking', bookingId: booking.id } });
    const device = await renderApp(server, dancer, stallRequests);
    await openLink(device, `/conversations/${conversation.id}`);

    await completeOneRoundTrip(device);

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  test.each(['dancer', 'instructor'])('a linked class has loaded the %s’s next lesson', async (role) => {
    const fixture = await createConfirmedBooking(server);
    const device = await renderApp(server, fixture[role], stallRequests);
    await openLink(device, `/classes/${fixture.danceClass.id}`);

    await completeOneRoundTrip(device);

    expect(await screen.findByRole('button', { name: /Join/ })).toBeOnTheScreen();
  });

  test.each([
    ['instructors', 'instructor'],
    ['classes', 'danceClass'],
    ['bookings', 'booking'],
  ])('a link under /%s has loaded its page with the review', async (resource, fixtureKey) => {
    const fixture = await createReviewedBooking(server);
    const device = await renderApp(server, fixture.dancer, stallRequests);
    await openLink(device, `/${resource}/${fixture[fixtureKey].id}`);

    await completeOneRoundTrip(device);

    expect(await screen.findByText('I finally hear the two.')).toBeOnTheScreen();
  });
});
