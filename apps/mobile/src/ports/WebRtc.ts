// The part of the W3C WebRTC API that the call logic uses. Both react-native-webrtc and browsers implement it.
import type { IceCandidate } from '@eightcount/contracts/signaling';
import type { IceServer } from '@eightcount/contracts/video';

export interface VideoConstraints {
  facingMode: 'user' | 'environment';
  width: number;
  height: number;
  frameRate: number;
}

export interface MediaConstraints {
  audio?: true | Record<string, boolean>;
  video?: VideoConstraints;
}

export interface MediaTrack {
  enabled: boolean;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
}

export interface MediaStream {
  getTracks(): MediaTrack[];
}

export interface SendParameters {
  encodings: { maxBitrate?: number | null }[];
  degradationPreference?: string | null;
}

export interface RtpSender {
  replaceTrack(track: MediaTrack | null): Promise<void>;
  getParameters(): SendParameters;
  setParameters(parameters: SendParameters): Promise<void>;
}

export interface DataChannel {
  readonly readyState: string;
  onopen: (() => void) | null;
  onmessage: ((event: { data: string }) => void) | null;
  send(data: string): void;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

/** One entry of a statistics report. Times are in seconds, and counters are totals since the start. */
export interface StatsEntry {
  type: string;
  kind?: string;
  [field: string]: unknown;
}

export interface PeerConfiguration {
  iceServers: IceServer[];
}

export interface PeerConnection {
  readonly connectionState: 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
  onconnectionstatechange: (() => void) | null;
  onicecandidate: ((event: { candidate: IceCandidate | null }) => void) | null;
  ontrack: ((event: { track: MediaTrack; streams: MediaStream[] }) => void) | null;
  addTrack(track: MediaTrack, stream: MediaStream): RtpSender;
  createDataChannel(label: string, options: { negotiated: boolean; id: number }): DataChannel;
  createOffer(options: { iceRestart: boolean }): Promise<SessionDescription>;
  createAnswer(): Promise<SessionDescription>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  setConfiguration(configuration: PeerConfiguration): void;
  getStats(): Promise<ReadonlyMap<string, StatsEntry>>;
  close(): void;
}
