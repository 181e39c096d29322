import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaPermissions, VideoCall } from '../ports/VideoCall';
import type { MediaStream, MediaTrack, VideoConstraints } from '../ports/WebRtc';
import { createTaskQueue } from './taskQueue';

/** Each stream has one track. They are separate so that the microphone can be replaced alone. */
export interface LocalStreams {
  camera: MediaStream;
  microphone: MediaStream;
}

export interface LocalMediaState {
  streams: LocalStreams | null;
  /** Set while a permission is missing. */
  deniedPermissions: MediaPermissions | null;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  isFrontCamera: boolean;
  isMusicMode: boolean;
}

/** The camera and the microphone. The user's settings outlive `stop`, so a muted user rejoins muted. */
export interface LocalMedia {
  store: StoreApi<LocalMediaState>;
  start: () => void;
  stop: () => void;
  /** Starts the devices if the missing permissions have been granted since. */
  refreshPermissions: () => void;
  toggleMicrophone: () => void;
  toggleCamera: () => void;
  flipCamera: () => void;
  toggleMusicMode: () => void;
}

interface LocalMediaOptions {
  videoCall: VideoCall;
  onStartFailed: () => void;
  reportError: (error: unknown) => void;
}

export function getTrack(stream: MediaStream): MediaTrack {
  const [track] = stream.getTracks();
  if (!track) throw new Error('getUserMedia returned a stream without a track');
  return track;
}

// react-native-webrtc resets each constraint that `applyConstraints` omits.
function getVideoConstraints(isFrontCamera: boolean): VideoConstraints {
  return { facingMode: isFrontCamera ? 'user' : 'environment', width: 1280, height: 720, frameRate: 30 };
}

export function createLocalMedia({ videoCall, onStartFailed, reportError }: LocalMediaOptions): LocalMedia {
  const store = createStore<LocalMediaState>(() => ({
    streams: null,
    deniedPermissions: null,
    isMicrophoneOn: true,
    isCameraOn: true,
    isFrontCamera: true,
    isMusicMode: true,
  }));
  // Device operations run in order, so `stop` also releases what a pending `getUserMedia` returns.
  const enqueueTask = createTaskQueue(reportError);
  let isStarted = false;

  function updateState(changes: Partial<LocalMediaState>): void {
    const { streams, isCameraOn, isMicrophoneOn } = { ...store.getState(), ...changes };
    // Before the subscribers run: they must not send a new track that should be muted.
    if (streams) {
      getTrack(streams.camera).enabled = isCameraOn;
      getTrack(streams.microphone).enabled = isMicrophoneOn;
    }
    store.setState(changes);
  }

  function openMicrophone(isMusicMode: boolean): Promise<MediaStream> {
    const constraints = isMusicMode ? videoCall.unfilteredAudioConstraints : null;
    return videoCall.getUserMedia({ audio: constraints ?? true });
  }

  async function openStreams(): Promise<LocalStreams> {
    const { isFrontCamera, isMusicMode } = store.getState();
    const camera = await videoCall.getUserMedia({ video: getVideoConstraints(isFrontCamera) });
    try {
      return { camera, microphone: await openMicrophone(isMusicMode) };
    } catch (error) {
      videoCall.releaseStream(camera);
      throw error;
    }
  }

  async function openDevices(getPermissions: () => Promise<MediaPermissions>): Promise<void> {
    try {
      const permissions = await getPermissions();
      const isGranted = permissions.isCameraGranted && permissions.isMicrophoneGranted;
      updateState({ deniedPermissions: isGranted ? null : permissions });
      if (!isGranted || !isStarted) return;
      updateState({ streams: await openStreams() });
    } catch (error) {
      onStartFailed();
      throw error;
    }
    await videoCall.startDeviceSession();
  }

  async function closeDevices(): Promise<void> {
    const { streams } = store.getState();
    if (!streams) return;
    updateState({ streams: null });
    videoCall.releaseStream(streams.camera);
    videoCall.releaseStream(streams.microphone);
    await videoCall.stopDeviceSession();
  }

  async function flipCamera(): Promise<void> {
    const { streams, isFrontCamera } = store.getState();
    if (streams) await getTrack(streams.camera).applyConstraints(getVideoConstraints(!isFrontCamera));
    updateState({ isFrontCamera: !isFrontCamera });
  }

  async function toggleMusicMode(): Promise<void> {
    const { streams } = store.getState();
    const isMusicMode = !store.getState().isMusicMode;
    if (!streams || !videoCall.unfilteredAudioConstraints) return updateState({ isMusicMode });

    // The filters of an audio track are fixed when it is created.
    updateState({ isMusicMode, streams: { ...streams, microphone: await openMicrophone(isMusicMode) } });
    videoCall.releaseStream(streams.microphone);
  }

  return {
    store,
    start() {
      isStarted = true;
      enqueueTask(() => openDevices(videoCall.requestPermissions));
    },
    stop() {
      isStarted = false;
      enqueueTask(closeDevices);
    },
    refreshPermissions: () =>
      enqueueTask(async () => {
        if (store.getState().deniedPermissions) await openDevices(videoCall.checkPermissions);
      }),
    toggleMicrophone: () => updateState({ isMicrophoneOn: !store.getState().isMicrophoneOn }),
    toggleCamera: () => updateState({ isCameraOn: !store.getState().isCameraOn }),
    flipCamera: () => enqueueTask(flipCamera),
    toggleMusicMode: () => enqueueTask(toggleMusicMode),
  };
}
