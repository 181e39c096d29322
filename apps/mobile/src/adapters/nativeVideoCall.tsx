import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { mediaDevices, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';
import type { VideoCall, VideoViewProps } from '../ports/VideoCall';
import type { PeerConnection } from '../ports/WebRtc';
import { createNativeCallAudio } from './nativeCallAudio';
import { createNativeCallService } from './nativeCallService';
import { nativeMediaPermissions } from './nativeMediaPermissions';

/** The library ignores the standard audio constraints. On iOS it ignores these too. */
const ANDROID_UNFILTERED_AUDIO = {
  googEchoCancellation: true,
  googNoiseSuppression: false,
  googAutoGainControl: false,
  googHighpassFilter: false,
};

function VideoView({ stream, isMirrored, fit = 'contain', isOverlay = false }: VideoViewProps): ReactNode {
  return (
    <RTCView
      streamURL={(stream as MediaStream).toURL()}
      mirror={isMirrored}
      objectFit={fit}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeVideoCall(): VideoCall {
  const callAudio = createNativeCallAudio();
  const callService = createNativeCallService();
  return {
    ...nativeMediaPermissions,
    VideoView,
    unfilteredAudioConstraints: Platform.OS === 'android' ? ANDROID_UNFILTERED_AUDIO : null,
    getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),
    releaseStream(stream) {
      const nativeStream = stream as MediaStream;
      for (const track of nativeStream.getTracks()) track.stop();
      // `stop` only disables a track. Releasing the stream releases its tracks and their devices.
      nativeStream.release();
    },
    createPeerConnection(configuration) {
      const connection = new RTCPeerConnection(configuration);
      // When its audio starts, WebRTC sets the iOS audio session to a mode that uses the earpiece.
      connection.addEventListener('connectionstatechange', callAudio.restoreRoute);
      // The library's types give every `on...` handler a plain Event.
      return connection as unknown as PeerConnection;
    },
    async startDeviceSession() {
      callAudio.start();
      await callService.start();
    },
    async stopDeviceSession() {
      callAudio.stop();
      await callService.stop();
    },
  };
}
