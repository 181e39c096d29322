import type { ComponentType } from 'react';
import type { MediaConstraints, MediaStream, PeerConfiguration, PeerConnection } from './WebRtc';

export interface MediaPermissions {
  isCameraGranted: boolean;
  isMicrophoneGranted: boolean;
}

export interface VideoViewProps {
  stream: MediaStream;
  isMirrored: boolean;
  /** The default, `contain`, never crops the picture. */
  fit?: 'contain' | 'cover';
  /** Set it on a view that lies on top of another video. */
  isOverlay?: boolean;
}

/** The device's part of a call. The call logic in `call/` is written against it. */
export interface VideoCall {
  /** Prompts for the permissions that the user has not yet decided on. */
  requestPermissions: () => Promise<MediaPermissions>;
  /** Never prompts. */
  checkPermissions: () => Promise<MediaPermissions>;
  openSettings: () => Promise<void>;
  getUserMedia: (constraints: MediaConstraints) => Promise<MediaStream>;
  /** Stops the stream's tracks and frees their devices. */
  releaseStream: (stream: MediaStream) => void;
  /** The audio constraints that turn speech filtering off, or null if the platform cannot turn it off. */
  unfilteredAudioConstraints: Record<string, boolean> | null;
  createPeerConnection: (configuration: PeerConfiguration) => PeerConnection;
  /** Selects the loudspeaker, keeps the screen awake and keeps audio running in the background. */
  startDeviceSession: () => Promise<void>;
  stopDeviceSession: () => Promise<void>;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
