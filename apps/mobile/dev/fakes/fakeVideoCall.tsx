import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MediaPermissions, VideoCall, VideoViewProps } from '../../src/ports/VideoCall';
import type { MediaConstraints, MediaStream, MediaTrack } from '../../src/ports/WebRtc';
import { createFakePeerConnection, type FakePeerConnection } from './fakePeerConnection';

interface FakeTrack extends MediaTrack {
  constraints: MediaConstraints['audio' | 'video'];
}

interface FakeVideoCall extends VideoCall {
  permissions: MediaPermissions;
  /** The streams that have not been released. */
  openStreams: Set<MediaStream>;
  connections: FakePeerConnection[];
  isDeviceSessionActive: boolean;
  hasOpenedSettings: boolean;
}

/** Describes the picture in its label, for tests to read. */
function VideoView({ isMirrored, fit = 'contain' }: VideoViewProps): ReactNode {
  const label = `${fit === 'contain' ? 'Uncropped' : 'Cropped'} video${isMirrored ? ', mirrored' : ''}`;
  return <View accessible role="img" aria-label={label} />;
}

function createFakeStream({ audio, video }: MediaConstraints): MediaStream {
  const track: FakeTrack = {
    enabled: true,
    constraints: audio ?? video,
    async applyConstraints(constraints) {
      track.constraints = constraints;
    },
  };
  return { getTracks: () => [track] };
}

export function createFakeVideoCall(): FakeVideoCall {
  const videoCall: FakeVideoCall = {
    VideoView,
    permissions: { isCameraGranted: true, isMicrophoneGranted: true },
    openStreams: new Set(),
    connections: [],
    isDeviceSessionActive: false,
    hasOpenedSettings: false,
    unfilteredAudioConstraints: { noiseSuppression: false },
    requestPermissions: async () => videoCall.permissions,
    checkPermissions: async () => videoCall.permissions,
    async openSettings() {
      videoCall.hasOpenedSettings = true;
    },
    async getUserMedia(constraints) {
      const stream = createFakeStream(constraints);
      videoCall.openStreams.add(stream);
      return stream;
    },
    releaseStream: (stream) => videoCall.openStreams.delete(stream),
    createPeerConnection(configuration) {
      const connection = createFakePeerConnection(configuration);
      videoCall.connections.push(connection);
      return connection;
    },
    async startDeviceSession() {
      videoCall.isDeviceSessionActive = true;
    },
    async stopDeviceSession() {
      videoCall.isDeviceSessionActive = false;
    },
  };
  return videoCall;
}
