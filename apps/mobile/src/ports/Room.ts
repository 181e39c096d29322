import type { Peer, RoomCloseReason, RoomRequest, Signal } from '@eightcount/contracts/signaling';
import type { IceServer } from '@eightcount/contracts/video';

export interface RoomListener {
  /** Called on every connect, and whenever the peer changes. */
  onPeer: (peer: Peer | null, iceServers: IceServer[]) => void;
  onSignal?: (signal: Signal) => void;
  /** The socket was lost or could not be opened. Another attempt follows. */
  onDisconnected: (error: unknown) => void;
  /** No further attempt follows. */
  onClosed: (reason: RoomCloseReason) => void;
}

/** The signaling connection to a lesson's room. `api/` implements it for `call/`. */
export interface Room {
  send: (request: RoomRequest) => void;
  /** Replaces the socket, with a new join token and new TURN credentials. */
  reconnect: () => void;
  close: () => void;
}

export type OpenRoom = (listener: RoomListener) => Room;
