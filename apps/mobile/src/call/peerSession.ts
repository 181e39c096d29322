import type { Signal } from '@eightcount/contracts/signaling';
import type { IceServer } from '@eightcount/contracts/video';
import { SECOND_MS } from '@eightcount/domain/durations';
import type { MediaStream, PeerConnection, StatsEntry } from '../ports/WebRtc';
import { preferFrameRate, setAudioBitrate } from './encoding';
import { getTrack, type LocalMedia } from './localMedia';
import { measureQuality, readStats } from './mediaStats';
import type { Metronome } from './metronome';
import { createNegotiator } from './negotiator';
import { parsePeerMessage, type PeerMessage } from './peerMessages';
import { createTaskQueue } from './taskQueue';

export interface RemoteMedia {
  stream: MediaStream | null;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  isConnectionWeak: boolean;
}

/** The media and the data channel between this device and one device of the other party. */
export interface PeerSession {
  /** Starts the connection, or restarts ICE. */
  negotiate: (iceServers: IceServer[]) => void;
  receiveSignal: (signal: Signal) => void;
  close: () => void;
}

interface PeerSessionOptions {
  connection: PeerConnection;
  media: LocalMedia;
  metronome: Metronome;
  isOfferer: boolean;
  sendSignal: (signal: Signal) => void;
  onStateChange: (state: PeerConnection['connectionState']) => void;
  onRemoteMediaChange: (changes: Partial<RemoteMedia>) => void;
  onError: (error: unknown) => void;
}

const STATS_INTERVAL_MS = SECOND_MS;
const STATS_REPORT_COUNT = 5;

export function startPeerSession(options: PeerSessionOptions): PeerSession {
  const { connection, media, metronome, onRemoteMediaChange } = options;
  const { streams } = media.store.getState();
  if (!streams) throw new Error('startPeerSession requires started local media');

  let isClosed = false;
  let statsReports: StatsEntry[][] = [];
  // Closing the connection rejects its pending operations.
  const enqueueTask = createTaskQueue((error) => !isClosed && options.onError(error));
  const negotiator = createNegotiator(connection, (signal) => !isClosed && options.sendSignal(signal));
  // Both tracks name one stream, which makes the receiver synchronize them.
  const audioSender = connection.addTrack(getTrack(streams.microphone), streams.camera);
  const videoSender = connection.addTrack(getTrack(streams.camera), streams.camera);
  const channel = connection.createDataChannel('lesson', { negotiated: true, id: 0 });

  function sendMessage(message: PeerMessage): void {
    if (channel.readyState === 'open') channel.send(JSON.stringify(message));
  }

  function sendDeviceState(): void {
    const { isMicrophoneOn, isCameraOn } = media.store.getState();
    sendMessage({ type: 'devices', isMicrophoneOn, isCameraOn });
  }

  async function configureEncoders(): Promise<void> {
    if (connection.connectionState !== 'connected') return;
    await setAudioBitrate(audioSender, media.store.getState().isMusicMode);
    await preferFrameRate(videoSender);
  }

  async function updateQuality(): Promise<void> {
    if (connection.connectionState !== 'connected') return;
    const report = await readStats(connection);
    if (isClosed) return;
    const quality = measureQuality(statsReports[0] ?? [], report);
    statsReports = [...statsReports, report].slice(-STATS_REPORT_COUNT);
    metronome.synchronize(quality);
    onRemoteMediaChange({ isConnectionWeak: quality.isWeak });
  }

  connection.ontrack = (event) => onRemoteMediaChange({ stream: event.streams[0] ?? null });
  connection.onconnectionstatechange = () => {
    enqueueTask(configureEncoders);
    options.onStateChange(connection.connectionState);
  };
  channel.onopen = () => {
    sendDeviceState();
    metronome.connectPeer(sendMessage);
  };
  channel.onmessage = ({ data }) => {
    const message = parsePeerMessage(data);
    if (message?.type === 'devices') {
      onRemoteMediaChange({ isMicrophoneOn: message.isMicrophoneOn, isCameraOn: message.isCameraOn });
    } else if (message) {
      metronome.receiveMessage(message);
    }
  };

  const statsTimer = setInterval(() => enqueueTask(updateQuality), STATS_INTERVAL_MS);
  const unsubscribeFromMedia = media.store.subscribe((state, previousState) => {
    const microphone = state.streams?.microphone;
    if (microphone && microphone !== previousState.streams?.microphone) {
      const track = getTrack(microphone);
      enqueueTask(() => audioSender.replaceTrack(track));
    }
    if (state.isMusicMode !== previousState.isMusicMode) enqueueTask(configureEncoders);
    sendDeviceState();
  });

  return {
    negotiate: (iceServers) =>
      enqueueTask(async () => {
        connection.setConfiguration({ iceServers });
        if (options.isOfferer) await negotiator.sendOffer();
      }),
    receiveSignal: (signal) => enqueueTask(() => negotiator.receiveSignal(signal)),
    close() {
      isClosed = true;
      clearInterval(statsTimer);
      unsubscribeFromMedia();
      metronome.disconnectPeer();
      // react-native-webrtc delivers events after `close`.
      connection.onconnectionstatechange = connection.ontrack = channel.onopen = channel.onmessage = null;
      connection.close();
    },
  };
}
