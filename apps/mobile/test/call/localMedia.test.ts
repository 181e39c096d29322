import { createFakeVideoCall } from '../../dev/fakes/fakeVideoCall';
import { createLocalMedia, getTrack } from '../../src/call/localMedia';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createMedia() {
  const videoCall = createFakeVideoCall();
  const onStartFailed = jest.fn();
  const media = createLocalMedia({ videoCall, onStartFailed, reportError: () => undefined });
  return { videoCall, media, onStartFailed, getStreams: () => media.store.getState().streams };
}

async function startMedia() {
  const fixture = createMedia();
  fixture.media.start();
  await jest.runAllTimersAsync();
  return fixture;
}

test('releases the streams of a getUserMedia call that was pending at stop', async () => {
  const { videoCall, media } = createMedia();
  const { getUserMedia } = videoCall;
  videoCall.getUserMedia = (constraints) =>
    new Promise((resolve) => setTimeout(() => resolve(getUserMedia(constraints)), 1000));
  media.start();
  await jest.advanceTimersByTimeAsync(500);

  media.stop();
  await jest.runAllTimersAsync();

  expect(videoCall.openStreams.size).toBe(0);
});

test('releases every stream after starting and stopping twice', async () => {
  const { videoCall, media } = await startMedia();
  media.stop();
  media.start();
  await jest.runAllTimersAsync();

  media.stop();
  await jest.runAllTimersAsync();

  expect(videoCall.openStreams.size).toBe(0);
});

describe('when the microphone cannot be opened', () => {
  async function startMediaWithBusyMicrophone() {
    const fixture = createMedia();
    const { videoCall, media } = fixture;
    videoCall.getUserMedia = jest
      .fn()
      .mockImplementationOnce(videoCall.getUserMedia)
      .mockRejectedValue(new Error('Busy'));
    media.start();
    await jest.runAllTimersAsync();
    return fixture;
  }

  test('reports the failed start', async () => {
    const { onStartFailed } = await startMediaWithBusyMicrophone();

    expect(onStartFailed).toHaveBeenCalledTimes(1);
  });

  test('releases the camera', async () => {
    const { videoCall } = await startMediaWithBusyMicrophone();

    expect(videoCall.openStreams.size).toBe(0);
  });
});

test('starts no device session without the microphone permission', async () => {
  const { videoCall, media } = createMedia();
  videoCall.permissions = { isCameraGranted: true, isMicrophoneGranted: false };

  media.start();
  await jest.runAllTimersAsync();

  expect(videoCall.isDeviceSessionActive).toBe(false);
});

test('repeats the size and frame rate when it flips the camera', async () => {
  const { media, getStreams } = await startMedia();

  media.flipCamera();
  await jest.runAllTimersAsync();

  expect(getTrack(getStreams().camera).constraints).toEqual({
    facingMode: 'environment',
    width: 1280,
    height: 720,
    frameRate: 30,
  });
});

test('opens the microphone without speech filters in music mode', async () => {
  const { getStreams } = await startMedia();

  expect(getTrack(getStreams().microphone).constraints).toEqual({ noiseSuppression: false });
});

test('keeps the microphone muted when music mode replaces its track', async () => {
  const { media, getStreams } = await startMedia();
  media.toggleMicrophone();

  media.toggleMusicMode();
  await jest.runAllTimersAsync();

  expect(getTrack(getStreams().microphone)).toMatchObject({ constraints: true, enabled: false });
});

test('releases the microphone that music mode replaces', async () => {
  const { videoCall, media } = await startMedia();

  media.toggleMusicMode();
  await jest.runAllTimersAsync();

  expect(videoCall.openStreams.size).toBe(2);
});
