import { expect } from '@playwright/test';
import { createConfirmedBooking } from '../../apps/server/test/support/bookingFactories.ts';
import { createLessonAt, toLessonDayInstant } from '../../apps/server/test/support/callSockets.ts';
import { findText, pressButton } from '../support/actions.ts';
import { expectVideoToPlay, joinCall, joinFromLobby, listStats, pressJoin } from '../support/calls.ts';
import { test } from '../support/fixtures.ts';

async function startCall(server, openApp) {
  const { dancer, instructor } = await createLessonAt(server, '23:00');
  const dancerPage = await joinCall(await openApp(dancer));
  const instructorPage = await joinCall(await openApp(instructor));
  await expectVideoToPlay(dancerPage);
  return { dancerPage, instructorPage };
}

async function getIceUsername(page) {
  const [transport] = await listStats(page, 'transport');
  return transport.iceLocalUsernameFragment;
}

test('Join shows a countdown 30 minutes before the start, which opens the call at 10 minutes', async ({
  server,
  openApp,
}) => {
  const { dancer } = await createLessonAt(server, '22:30:10');
  const page = await openApp(dancer);
  await pressJoin(page);
  await expect(page.getByRole('dialog').getByRole('timer')).toHaveText('20 min');

  await server.freezeClock(toLessonDayInstant('22:50:10'));
  await page.clock.setSystemTime(Date.now() + 20 * 60_000);

  await expect(page.getByRole('heading', { name: 'Camera check' })).toBeVisible();
});

test('the lobby detects the microphone’s sound', async ({ server, openApp }) => {
  const { dancer } = await createLessonAt(server, '22:55');
  const page = await openApp(dancer);

  await pressJoin(page);

  await expect(findText(page, 'Mic works')).toBeVisible();
});

test('the dancer and the instructor decode each other’s video', async ({ server, openApp }) => {
  const { dancerPage, instructorPage } = await startCall(server, openApp);

  await expectVideoToPlay(dancerPage);
  await expectVideoToPlay(instructorPage);
});

test('the call restarts ICE after its signaling socket is cut at minute 25', async ({ server, openApp }) => {
  const { dancerPage, instructorPage } = await startCall(server, openApp);
  const initialIceUsername = await getIceUsername(dancerPage);
  await server.freezeClock(toLessonDayInstant('23:25'));

  await dancerPage.evaluate(() => window.sockets.forEach((socket) => socket.close()));

  await expect.poll(() => getIceUsername(dancerPage)).not.toBe(initialIceUsername);
  await expectVideoToPlay(dancerPage);
  await expectVideoToPlay(instructorPage);
});

test('the call resumes when a party leaves and joins again', async ({ server, openApp }) => {
  const { dancerPage, instructorPage } = await startCall(server, openApp);
  await pressButton(instructorPage, 'Leave');
  await pressButton(instructorPage, 'Leave lesson');
  await findText(dancerPage, 'Lucía left').waitFor();

  await pressButton(instructorPage, 'Join lesson');
  await joinFromLobby(instructorPage);

  await expect(findText(dancerPage, 'Lucía left')).toBeHidden();
  await expectVideoToPlay(dancerPage);
});

test('music mode sets the audio bitrate', async ({ server, openApp }) => {
  const { dancerPage } = await startCall(server, openApp);
  const getBitrate = async () =>
    (await listStats(dancerPage, 'outbound-rtp')).find(({ kind }) => kind === 'audio').targetBitrate;
  await expect.poll(getBitrate).toBe(96_000);

  await pressButton(dancerPage, 'Music on');

  await expect.poll(getBitrate).toBe(32_000);
});

test('a relay-only call works through the TURN server', async ({ server, openApp }) => {
  test.skip(!process.env.TURN_URLS, 'Needs TURN_URLS and TURN_SECRET of a running coturn: see docs/video.md');
  // coturn checks the credentials against the real time, so this lesson lies in the real future.
  const startUtc = new Date(new Date().setUTCHours(48, 0, 0, 0)).toISOString();
  await server.freezeClock(new Date().toISOString());
  const { dancer, instructor } = await createConfirmedBooking(server, { startUtc });
  await server.freezeClock(startUtc);

  const dancerPage = await joinCall(await openApp(dancer), { iceTransportPolicy: 'relay' });
  const instructorPage = await joinCall(await openApp(instructor), { iceTransportPolicy: 'relay' });

  await expectVideoToPlay(dancerPage);
  await expectVideoToPlay(instructorPage);
  const candidates = await listStats(dancerPage, 'local-candidate');
  expect(new Set(candidates.map((candidate) => candidate.candidateType))).toEqual(new Set(['relay']));
});
