import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createLessonAt } from '../../../server/test/support/callSockets';
import { joinFromLobby, pressButton } from '../support/actions';
import { advanceClocks } from '../support/clocks';
import { openLesson } from '../support/navigation';
import { joinAsRemoteParty } from '../support/remoteParty';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderWaitingCall(time = '23:00:10') {
  const fixture = await createLessonAt(server, time);
  const device = await renderApp(server, fixture.dancer);
  await openLesson();
  await joinFromLobby();
  await screen.findByText('Waiting for Lucía');
  return { ...fixture, device };
}

async function renderConnectedCall(time) {
  const fixture = await renderWaitingCall(time);
  const remoteParty = await joinAsRemoteParty(server, fixture.instructor, fixture.booking);
  await waitFor(() => expect(remoteParty.state.status).toBe('connected'));
  return { ...fixture, remoteParty, connection: fixture.device.videoCall.connections.at(-1) };
}

describe('the other party', () => {
  test('is shown uncropped', async () => {
    await renderConnectedCall();

    expect(await screen.findByLabelText('Uncropped video')).toBeOnTheScreen();
  });

  test('can be mirrored', async () => {
    await renderConnectedCall();

    await pressButton('Mirror');

    expect(await screen.findByLabelText('Uncropped video, mirrored')).toBeOnTheScreen();
  });

  test.each([
    ['toggleCamera', 'Lucía’s camera is off'],
    ['toggleMicrophone', 'Lucía is muted'],
  ])('after their %s, the screen says "%s"', async (action, expectedText) => {
    const { remoteParty } = await renderConnectedCall();

    remoteParty.media[action]();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('learns that the user is muted', async () => {
    const { remoteParty } = await renderConnectedCall();

    await pressButton('Mute');

    await waitFor(() => expect(remoteParty.state.isMicrophoneOn).toBe(false));
  });

  test('is reported when they leave', async () => {
    const { remoteParty } = await renderConnectedCall();

    remoteParty.leave();

    expect(await screen.findByText('Lucía left')).toBeOnTheScreen();
  });
});

describe('connection', () => {
  async function joinConcurrently() {
    const { dancer, instructor, booking } = await createLessonAt(server, '23:00');
    const parties = await Promise.all(
      [dancer, instructor].map((user) => joinAsRemoteParty(server, user, booking)),
    );
    const listConnections = () => parties.flatMap(({ device }) => device.videoCall.connections);
    const listStates = () => listConnections().map((connection) => connection.connectionState);
    await waitFor(() => expect(listStates()).toContain('connected'));
    return { listConnections, listStates };
  }

  test('is made once when both join at the same instant', async () => {
    const { listStates } = await joinConcurrently();

    expect(listStates()).toEqual(['connected', 'connected']);
  });

  test('is kept when both reconnect at the same instant', async () => {
    const { listConnections, listStates } = await joinConcurrently();
    const [dancerConnection, instructorConnection] = listConnections();

    dancerConnection.setConnectionState('disconnected');
    instructorConnection.setConnectionState('disconnected');

    await waitFor(() => expect(listStates()).toEqual(['connected', 'connected']));
  });

  test('is called weak under packet loss', async () => {
    const { connection } = await renderConnectedCall();

    connection.stats = [{ type: 'inbound-rtp', kind: 'video', packetsLost: 20, packetsReceived: 80 }];

    expect(await screen.findByText('Weak connection')).toBeOnTheScreen();
  });

  test('shows Reconnecting while the network is down', async () => {
    const { device, connection } = await renderConnectedCall();
    device.network.setOnline(false);

    connection.setConnectionState('disconnected');

    expect(await screen.findByRole('heading', { name: 'Reconnecting' })).toBeOnTheScreen();
  });

  test('recovers from a network change after the join token has expired', async () => {
    const { connection } = await renderConnectedCall();
    await advanceClocks(server, 25);

    connection.setConnectionState('disconnected');

    await waitFor(() => expect(connection.connectionState).toBe('connected'));
  });
});

describe('count', () => {
  test('starts for the other party when the user taps the tempo', async () => {
    const { remoteParty } = await renderConnectedCall();
    await pressButton(/^Count/);

    await pressButton(/Tap the beat/);
    await pressButton(/Tap the beat/);

    await waitFor(() => expect(remoteParty.metronome.store.getState().isFromPeer).toBe(true));
  });

  test('can be made faster by the party who did not start it', async () => {
    const { remoteParty } = await renderConnectedCall();
    remoteParty.metronome.start({ bpm: 96, firstBeatAtMs: 0 });
    await pressButton(/^Count/);

    await pressButton('Faster');

    expect(await screen.findByText('97 BPM')).toBeOnTheScreen();
  });

  test('stops for both parties', async () => {
    const { remoteParty } = await renderConnectedCall();
    remoteParty.metronome.start({ bpm: 96, firstBeatAtMs: 0 });
    await pressButton(/^Count/);

    await pressButton('Stop');

    await waitFor(() => expect(remoteParty.metronome.store.getState().tempo).toBeNull());
  });
});

describe('landscape', () => {
  const portraitWindow = Dimensions.get('window');
  afterEach(() => Dimensions.set({ window: portraitWindow }));

  test('keeps Muted on screen after the controls hide', async () => {
    await renderConnectedCall();
    await pressButton('Mute');

    Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } });

    await screen.findByRole('button', { name: 'Show controls' });
    expect(screen.getByText('Muted')).toBeOnTheScreen();
  });
});

describe('ending', () => {
  test.each([
    [18, '42 min left'],
    [61, '4 min to finish'],
    [65, 'This lesson has ended'],
  ])('%i minutes after the start, the screen says "%s"', async (minuteCount, expectedText) => {
    await renderWaitingCall();

    await advanceClocks(server, minuteCount);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('releases the devices once the user confirms leaving', async () => {
    const { device } = await renderConnectedCall();
    await pressButton('Leave');

    await pressButton('Leave lesson');

    await waitFor(() => expect(device.videoCall.openStreams.size).toBe(0));
  });

  test('says when another device of the user takes over', async () => {
    const { dancer, booking } = await renderWaitingCall();

    await joinAsRemoteParty(server, dancer, booking);

    expect(await screen.findByText('You joined on another device')).toBeOnTheScreen();
  });

  test('says when the instructor cancels', async () => {
    const { instructor, booking } = await renderWaitingCall();

    await instructor.post(`/v1/bookings/${booking.id}/cancel`, { expectedRefundMinor: 4800 });

    expect(await screen.findByText('This lesson was cancelled')).toBeOnTheScreen();
  });

  test('refunds a dancer who waited 15 minutes alone', async () => {
    const { dancer, booking } = await renderWaitingCall();
    await advanceClocks(server, 15);
    await pressButton('Get $48.00 back');

    await pressButton('Refund $48.00');

    await screen.findByText('This lesson was cancelled');
    expect((await dancer.get(`/v1/bookings/${booking.id}`)).body.paymentStatus).toBe('refunded');
  });

  test('offers the no-show refund on the booking too', async () => {
    await renderWaitingCall();
    await advanceClocks(server, 15);
    await pressButton('Leave');

    await pressButton('Leave lesson');

    await screen.findByRole('heading', { name: 'Booking' });
    expect(await screen.findByText('Lucía missed the start')).toBeOnTheScreen();
  });
});
