import { join } from 'node:path';
import sharp from 'sharp';
import { createLessonAt, enterRoom, toLessonDayInstant } from '../../apps/server/test/support/callSockets.ts';
import { findText, pressButton } from '../support/actions.ts';
import { joinCall, joinFromLobby, pressJoin } from '../support/calls.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { installDrawnCamera } from '../support/drawnCamera.ts';
import { test } from '../support/fixtures.ts';

const AVATAR_DIRECTORY = join(import.meta.dirname, '../../apps/server/dev/demo/avatars');
const LANDSCAPE = { isLandscape: true };

test.use({ hasDemoData: false });

async function captureText(page, text, name, options) {
  await findText(page, text).waitFor();
  await captureScreen(page, `video/${name}`, options);
}

async function uploadPortrait(server, user, avatarName) {
  const response = await fetch(`${server.url}/v1/photos`, {
    method: 'POST',
    headers: { authorization: `Bearer ${await user.getAccessToken()}`, 'content-type': 'image/png' },
    body: await sharp(join(AVATAR_DIRECTORY, `${avatarName}.svg`))
      .resize(320)
      .png()
      .toBuffer(),
  });
  await user.patch('/v1/me', { photoId: (await response.json()).id });
}

async function createLessonWithPortraits(server, time) {
  const fixture = await createLessonAt(server, time);
  await uploadPortrait(server, fixture.dancer, 'avatar-09');
  await uploadPortrait(server, fixture.instructor, 'avatar-01');
  return fixture;
}

/** Runs in the page. Taps each notification as soon as it is shown. */
function tapNotifications() {
  window.Notification = class {
    static permission = 'granted';
    addEventListener = (_type, handleClick) => handleClick();
  };
}

/** Runs in the page. Makes its statistics report a round trip of one second. */
function simulateSlowRoute() {
  const entry = { type: 'remote-inbound-rtp', kind: 'audio', roundTripTime: 1 };
  RTCPeerConnection.prototype.getStats = async () => new Map([['route', entry]]);
}

test('before the call', async ({ server, openApp }) => {
  const { dancer, instructor, booking } = await createLessonWithPortraits(server, '22:30:10');
  const page = await installDrawnCamera(await openApp(dancer), 'jazz');
  await pressJoin(page);
  await captureText(page, 'The room opens in', 'countdown-sheet');

  await server.freezeClock(toLessonDayInstant('22:54:10'));
  await enterRoom(server.url, instructor, booking);
  await page.clock.setSystemTime(Date.now() + 24 * 60_000);
  await findText(page, 'Mic works').waitFor();
  await captureText(page, 'Lucía is in the room', 'lobby-content');
  await captureScreen(page, 'video/lobby-landscape', LANDSCAPE);

  await pressButton(page, 'Mute');
  await pressButton(page, 'Camera');
  await page.context().setOffline(true);
  await captureText(page, 'You’re offline. Connect to join the lesson.', 'lobby-offline');

  await page.context().setOffline(false);
  await page.route('**/join', (route) => route.abort());
  await joinFromLobby(page);
  await captureText(page, 'Can’t start the call', 'call-error');

  await server.freezeClock(toLessonDayInstant('22:00:10'));
  await page.unroute('**/join');
  await pressButton(page, 'Retry');
  await captureText(page, 'The room opens in', 'countdown-screen');
});

test('a reminder of a booking that is not cached', async ({ server, openApp }) => {
  const { dancer } = await createLessonAt(server, '22:50');
  const page = await openApp(dancer);
  const data = { type: 'lesson_starting', bookingId: 'uncached', userId: dancer.id, role: 'dancer' };
  const { promise: bookingRoute, resolve } = Promise.withResolvers();
  await page.route('**/v1/bookings/uncached', resolve);
  await page.route('**/dev/pushes*', (route) =>
    route.fulfill({ json: { items: [{ title: 'Lesson', body: 'Starts soon', data }] } }),
  );
  await page.getByRole('tab', { name: 'Bookings' }).waitFor();
  await page.evaluate(tapNotifications);
  await captureText(page, 'Video lesson', 'lesson-loading');

  await page.route('**/v1/bookings/uncached', (route) => route.abort());
  await (await bookingRoute).abort();
  await captureText(page, 'This didn’t load', 'lesson-error');
});

test('denied permissions', async ({ server, openApp }) => {
  const { dancer } = await createLessonWithPortraits(server, '22:53');
  const page = await openApp(dancer, { permissions: [] });
  await pressJoin(page);
  await captureText(page, 'Lucía can’t see or hear you yet', 'permission-denied');
});

test('in the call', async ({ server, openApp }) => {
  const { dancer, instructor } = await createLessonWithPortraits(server, '23:18:10');
  const page = await joinCall(await installDrawnCamera(await openApp(dancer), 'jazz'));
  await captureText(page, 'Waiting for Lucía', 'call-waiting');

  const instructorPage = await joinCall(await installDrawnCamera(await openApp(instructor), 'flamenco'));
  await pressButton(instructorPage, 'Count');
  await captureScreen(instructorPage, 'video/tempo-stopped');
  await instructorPage.getByRole('button', { name: 'Tap the beat' }).click({ clickCount: 2, delay: 400 });
  await captureScreen(instructorPage, 'video/tempo-running');
  await captureScreen(instructorPage, 'video/tempo-landscape', LANDSCAPE);
  await pressButton(instructorPage, 'Close');
  await captureText(page, '8', 'call-portrait');
  await instructorPage.setViewportSize({ width: 844, height: 390 });
  const showControlsTimer = await page.evaluate(() =>
    setInterval(() => document.querySelector('[aria-label="Show controls"]')?.click(), 10),
  );
  await captureScreen(page, 'video/call-landscape', LANDSCAPE);
  await page.evaluate((timer) => clearInterval(timer), showControlsTimer);

  await pressButton(page, 'Mute');
  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole('button', { name: 'Show controls' }).waitFor();
  await captureScreen(page, 'video/call-landscape-muted', LANDSCAPE);
  await page.setViewportSize({ width: 390, height: 844 });
  await instructorPage.setViewportSize({ width: 390, height: 844 });

  await pressButton(instructorPage, 'Mute');
  await pressButton(instructorPage, 'Camera');
  await page.evaluate(simulateSlowRoute);
  await captureText(page, 'Weak connection', 'call-camera-off');

  await pressButton(instructorPage, 'Leave');
  await captureText(instructorPage, 'Leave the lesson?', 'leave-sheet');
  await pressButton(instructorPage, 'Leave lesson');
  await captureText(page, 'Lucía left', 'call-peer-left');

  await page.route('**/join', (route) => route.abort());
  await page.evaluate(() => window.sockets.forEach((socket) => socket.close()));
  await captureText(page, 'Reconnecting', 'call-reconnecting');
});

test('an instructor with the longest name does not come', async ({ server, openApp }) => {
  const { dancer, instructor } = await createLessonAt(server, '23:00:10');
  await instructor.patch('/v1/me', {
    displayName: 'Maximiliana-Guadalupe Fernández de la Cruz y Montenegro Ruiz',
  });
  const page = await joinCall(await installDrawnCamera(await openApp(dancer), 'jazz'));
  await findText(page, /^Waiting for/).waitFor();
  await server.freezeClock(toLessonDayInstant('23:16:10'));
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await captureText(page, 'Get $48.00 back', 'call-no-show');
  await captureScreen(page, 'video/call-no-show-landscape', LANDSCAPE);

  await pressButton(page, 'Get $48.00 back');
  await captureText(page, 'Get a full refund?', 'no-show-sheet');
  await pressButton(page, 'Refund $48.00');
  await captureText(page, 'This lesson was cancelled', 'lesson-cancelled');
});

test('after the call', async ({ server, openApp }) => {
  const { dancer, booking } = await createLessonWithPortraits(server, '23:30');
  const page = await joinCall(await openApp(dancer));
  await findText(page, 'Waiting for Lucía').waitFor();
  await enterRoom(server.url, dancer, booking);
  await captureText(page, 'You joined on another device', 'call-replaced');

  await server.freezeClock('2027-01-19T00:10:00Z');
  await page.clock.setSystemTime(Date.now() + 40 * 60_000);
  await captureText(page, 'This lesson has ended', 'lesson-ended');
});
