import { errorResponseSchema } from '@eightcount/contracts/errors';
import { RequestError } from '@eightcount/contracts/requestError';
import {
  HANDSHAKE_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  type AuthenticateFrame,
  type ControlFrame,
} from '@eightcount/contracts/socketProtocol';
import type { Network } from '../ports/Network';
import { getBackoffDelayMs } from './backoff';

interface SocketClientOptions<IncomingFrame> {
  path: string;
  /** Calls `connect` with a token, for each attempt. `connect` rejects with the server's refusal of the token. */
  withToken: (connect: (token: string) => Promise<void>) => Promise<void>;
  /** Called after each handshake. Frames that the server sent during a disconnection are lost. */
  onConnect: () => void;
  onFrame: (frame: IncomingFrame) => void;
  /** Called when a connection ends or an attempt fails. Another attempt follows, unless this calls `close`. */
  onDisconnect: (error: unknown) => void;
}

interface SocketClient<OutgoingFrame> {
  /** Discards `frame` while disconnected. */
  send: (frame: OutgoingFrame) => void;
  /** No callback runs after this. */
  close: () => void;
}

const IDLE_TIMEOUT_MS = 1.5 * HEARTBEAT_INTERVAL_MS;

const closeReasonSchema = errorResponseSchema.shape.error.shape.code;

/** Keeps an authenticated WebSocket open until `close` is called. */
export function openSocketClient<IncomingFrame extends { type: string }, OutgoingFrame = never>(
  network: Network,
  { path, withToken, onConnect, onFrame, onDisconnect }: SocketClientOptions<IncomingFrame>,
): SocketClient<OutgoingFrame> {
  let socket: WebSocket | undefined;
  let isConnected = false;
  let isClosed = false;
  let retryCount = 0;
  /** The timeout of the current socket, or the delay before the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  // Without waiting for the close event, which can take minutes on a dead connection.
  function discardSocket(): void {
    clearTimeout(timer);
    isConnected = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleRetry(error: unknown): void {
    if (isClosed) return;
    restartTimer(startAttempt, getBackoffDelayMs(retryCount++));
    onDisconnect(error);
  }

  /** Resolves after the handshake. */
  function connect(token: string): Promise<void> {
    return new Promise((resolve, reject) => {
      if (isClosed) return resolve();

      function handleClose(reason: string | undefined): void {
        const code = closeReasonSchema.safeParse(reason).data ?? 'network_error';
        const handleError = isConnected ? scheduleRetry : reject;
        discardSocket();
        handleError(new RequestError(code, `Socket ${path} closed with reason "${reason}"`));
      }
      const handleTimeout = (): void => handleClose('timeout');

      function handleFrame(frame: IncomingFrame | ControlFrame): void {
        restartTimer(handleTimeout, IDLE_TIMEOUT_MS);
        if (frame.type === 'ready') {
          isConnected = true;
          retryCount = 0;
          resolve();
          onConnect();
        } else if (frame.type !== 'heartbeat') {
          onFrame(frame as IncomingFrame);
        }
      }

      const authenticateFrame: AuthenticateFrame = { type: 'authenticate', token };
      socket = network.createWebSocket(network.serverUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => socket?.send(JSON.stringify(authenticateFrame));
      socket.onmessage = ({ data }) => handleFrame(JSON.parse(String(data)) as IncomingFrame | ControlFrame);
      socket.onclose = ({ reason }) => handleClose(reason);
      restartTimer(handleTimeout, HANDSHAKE_TIMEOUT_MS);
    });
  }

  function startAttempt(): void {
    withToken(connect).catch(scheduleRetry);
  }

  startAttempt();
  return {
    send(frame) {
      if (isConnected) socket?.send(JSON.stringify(frame));
    },
    close() {
      isClosed = true;
      discardSocket();
    },
  };
}
