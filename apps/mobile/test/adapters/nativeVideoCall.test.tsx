import { render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
// react-native-webrtc logs every call.
jest.spyOn(console, 'log').mockImplementation();

function createNativeModule(methodNames) {
  return Object.fromEntries(
    ['addListener', 'removeListeners', ...methodNames].map((name) => [name, jest.fn()]),
  );
}

const inCallManager = createNativeModule(['start', 'stop', 'setForceSpeakerphoneOn']);
const webRtc = createNativeModule([
  'getUserMedia',
  'mediaStreamRelease',
  'mediaStreamRemoveTrack',
  'mediaStreamTrackRelease',
  'mediaStreamTrackSetEnabled',
  'peerConnectionInit',
]);
webRtc.peerConnectionInit.mockReturnValue(true);
webRtc.getUserMedia.mockImplementation((_constraints, onSuccess) =>
  onSuccess('stream-1', [{ id: 'track-1', kind: 'audio', enabled: true, readyState: 'live' }]),
);
Object.assign(NativeModules, { InCallManager: inCallManager, WebRTCModule: webRtc });
jest.spyOn(jest.requireActual('react-native-webrtc').permissions, 'request').mockResolvedValue(true);

const videoCall = jest.requireActual('../../src/adapters/nativeVideoCall').createNativeVideoCall();

const DEFAULT_ROUTE_FLAG = 0;

afterEach(async () => {
  await videoCall.stopDeviceSession();
  jest.clearAllMocks();
});

test('requests the platform’s permissions', async () => {
  await videoCall.requestPermissions();

  expect(requestMultiple).toHaveBeenCalledWith(
    Platform.select({
      ios: ['ios.permission.CAMERA', 'ios.permission.MICROPHONE'],
      android: [
        'android.permission.CAMERA',
        'android.permission.RECORD_AUDIO',
        'android.permission.BLUETOOTH_CONNECT',
      ],
    }),
  );
});

test('reports a blocked microphone', async () => {
  checkMultiple.mockImplementationOnce(async ([camera, microphone]) => ({
    [camera]: 'granted',
    [microphone]: 'blocked',
  }));

  expect(await videoCall.requestPermissions()).toEqual({ isCameraGranted: true, isMicrophoneGranted: false });
});

test('turns the speech filters off on Android only', async () => {
  await videoCall.getUserMedia({ audio: videoCall.unfilteredAudioConstraints ?? true });

  expect(webRtc.getUserMedia.mock.lastCall[0].audio).toEqual(
    Platform.select({
      ios: {},
      android: {
        googEchoCancellation: true,
        googNoiseSuppression: false,
        googAutoGainControl: false,
        googHighpassFilter: false,
      },
    }),
  );
});

test('releases the native track of a stream', async () => {
  const stream = await videoCall.getUserMedia({ audio: true });

  videoCall.releaseStream(stream);

  expect(webRtc.mediaStreamTrackRelease.mock.calls).toEqual([['track-1']]);
});

test('renders a stream uncropped by default', async () => {
  const stream = await videoCall.getUserMedia({ audio: true });

  await render(<videoCall.VideoView stream={stream} isMirrored />);

  expect(screen.root.props).toMatchObject({ streamURL: 'stream-1', objectFit: 'contain', mirror: true });
});

test('starts the audio session of a video call', async () => {
  await videoCall.startDeviceSession();

  expect(inCallManager.start.mock.calls).toEqual([['video', true, '']]);
});

test('selects the default route, the loudspeaker, when a headset is unplugged', async () => {
  await videoCall.startDeviceSession();

  DeviceEventEmitter.emit('WiredHeadset', { isPlugged: false });

  expect(inCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[DEFAULT_ROUTE_FLAG]]);
});

test('restores the route when the app becomes active after an interruption', async () => {
  await videoCall.startDeviceSession();
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;

  handleStateChange('active');

  expect(inCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[DEFAULT_ROUTE_FLAG]]);
});

test('restarts the audio session when Android returns the audio focus', async () => {
  await videoCall.startDeviceSession();

  DeviceEventEmitter.emit('onAudioFocusChange', { eventText: 'AUDIOFOCUS_GAIN' });

  expect(inCallManager.start).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 2 }));
});

test('restores the route when a peer connection connects', async () => {
  await videoCall.startDeviceSession();
  videoCall.createPeerConnection({ iceServers: [] });
  const [, pcId] = webRtc.peerConnectionInit.mock.lastCall;

  DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });

  expect(inCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[DEFAULT_ROUTE_FLAG]]);
});

test('leaves the route alone after the session has stopped', async () => {
  await videoCall.startDeviceSession();
  await videoCall.stopDeviceSession();

  DeviceEventEmitter.emit('WiredHeadset', { isPlugged: false });

  expect(inCallManager.setForceSpeakerphoneOn).not.toHaveBeenCalled();
});

test('starts a camera and microphone foreground service on Android only', async () => {
  await videoCall.startDeviceSession();

  expect(notifee.displayNotification.mock.calls.flat()).toMatchObject(
    Platform.select({
      ios: [],
      android: [{ android: { asForegroundService: true, foregroundServiceTypes: [64, 128] } }],
    }),
  );
});

test('stops the foreground service with the session', async () => {
  await videoCall.startDeviceSession();

  await videoCall.stopDeviceSession();

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});
