import type { Peer, RoomCloseReason } from '@eightcount/contracts/signaling';
import type { IceServer } from '@eightcount/contracts/video';
import { SECOND_MS } from '@eightcount/domain/durations';
import type { Role } from '@eightcount/domain/roles';
import type { OpenRoom } from '../ports/Room';
import type { VideoCall } from '../ports/VideoCall';
import type { PeerConnection } from '../ports/WebRtc';
import type { LocalMedia } from './localMedia';
import type { Metronome } from './metronome';
import { startPeerSession, type PeerSession, type RemoteMedia } from './peerSession';

export type CallStatus = 'connecting' | 'waiting' | 'connected' | 'reconnecting' | 'peer_left';
export type CallEndReason = RoomCloseReason | 'failed';

export interface CallState extends RemoteMedia {
  status: CallStatus;
}

interface CallOptions {
  role: Role;
  videoCall: VideoCall;
  /** Must have started. */
  media: LocalMedia;
  metronome: Metronome;
  openRoom: OpenRoom;
  onChange: (changes: Partial<CallState>) => void;
  /** Called at most once, and not after leaving. */
  onEnd: (reason: CallEndReason) => void;
  reportError: (error: unknown) => void;
}

const CONNECT_TIMEOUT_MS = 30 * SECOND_MS;

const NO_REMOTE_MEDIA: RemoteMedia = {
  stream: null,
  isMicrophoneOn: true,
  isCameraOn: true,
  isConnectionWeak: false,
};

export const INITIAL_CALL_STATE: CallState = { ...NO_REMOTE_MEDIA, status: 'connecting' };

export function hasRemotePicture({ status, isCameraOn }: CallState): boolean {
  return status === 'connected' && isCameraOn;
}

/** Enters the room and keeps a connection to whichever device the other party uses. Returns the function that leaves. */
export function startCall(options: CallOptions): () => void {
  const { role, videoCall, media, metronome, onChange } = options;
  let roomState: 'opening' | 'open' | 'lost' = 'opening';
  let mediaState: 'none' | 'connecting' | 'connected' | 'reconnecting' = 'none';
  let peer: Peer | null = null;
  let hasPeerLeft = false;
  let session: PeerSession | undefined;
  let connectTimer: ReturnType<typeof setTimeout> | undefined;

  const room = options.openRoom({
    onPeer(nextPeer, iceServers) {
      try {
        handlePeer(nextPeer, iceServers);
      } catch (error) {
        failCall(error);
      }
    },
    onSignal: (signal) => session?.receiveSignal(signal),
    onDisconnected(error) {
      if (roomState === 'opening') return failCall(error);
      roomState = 'lost';
      updateStatus();
    },
    onClosed: endCall,
  });

  function getStatus(): CallStatus {
    // Media flows directly between the devices, also while the room's socket is down.
    if (mediaState === 'connected') return 'connected';
    if (roomState === 'opening') return 'connecting';
    if (roomState === 'lost') return 'reconnecting';
    if (hasPeerLeft) return 'peer_left';
    return mediaState === 'none' ? 'waiting' : mediaState;
  }

  function updateStatus(): void {
    const status = getStatus();
    if (status === 'connecting' || status === 'reconnecting') {
      connectTimer ??= setTimeout(handleTimeout, CONNECT_TIMEOUT_MS);
    } else {
      clearConnectTimer();
    }
    onChange({ status });
  }

  function clearConnectTimer(): void {
    clearTimeout(connectTimer);
    connectTimer = undefined;
  }

  function handleTimeout(): void {
    if (roomState === 'open' && !peer?.isPresent) {
      hasPeerLeft = true;
      return updateStatus();
    }
    failCall(
      new Error(`No connection after ${CONNECT_TIMEOUT_MS} ms: room ${roomState}, media ${mediaState}`),
    );
  }

  function handlePeer(nextPeer: Peer | null, iceServers: IceServer[]): void {
    if (session && nextPeer?.clientId !== peer?.clientId) {
      closeSession();
      hasPeerLeft = true;
    }
    roomState = 'open';
    peer = nextPeer;
    // One of the two sockets is new, so the network may have changed and signals may have been lost.
    if (peer?.isPresent) {
      hasPeerLeft = false;
      session ??= openSession(iceServers);
      session.negotiate(iceServers);
    }
    updateStatus();
  }

  function handleConnectionState(state: PeerConnection['connectionState']): void {
    if (state === 'connected') mediaState = 'connected';
    if (state === 'disconnected' || state === 'failed') {
      if (mediaState === 'connected') mediaState = 'reconnecting';
      // After a network change the socket is dead too. Replacing it makes the offerer restart ICE.
      roomState = 'lost';
      room.reconnect();
    }
    updateStatus();
  }

  function openSession(iceServers: IceServer[]): PeerSession {
    mediaState = 'connecting';
    return startPeerSession({
      connection: videoCall.createPeerConnection({ iceServers }),
      media,
      metronome,
      // Only one party offers, so two offers never collide.
      isOfferer: role === 'instructor',
      sendSignal: (signal) => peer && room.send({ type: 'signal', recipientId: peer.attendanceId, signal }),
      onStateChange: handleConnectionState,
      onRemoteMediaChange: onChange,
      onError: failCall,
    });
  }

  function closeSession(): void {
    clearConnectTimer();
    session?.close();
    session = undefined;
    mediaState = 'none';
    onChange(NO_REMOTE_MEDIA);
  }

  function leaveCall(): void {
    room.send({ type: 'leave' });
    room.close();
    closeSession();
  }

  function endCall(reason: CallEndReason): void {
    leaveCall();
    options.onEnd(reason);
  }

  function failCall(error: unknown): void {
    options.reportError(error);
    endCall('failed');
  }

  updateStatus();
  return leaveCall;
}
