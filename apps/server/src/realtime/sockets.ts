import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@eightcount/contracts/errors';
import {
  authenticateFrameSchema,
  HANDSHAKE_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  type ControlFrame,
} from '@eightcount/contracts/socketProtocol';
import type { WebSocket } from 'ws';
import { ApiError } from '../ApiError.ts';
import type { ErrorReporter } from '../ports/ErrorReporter.ts';

/** Close codes from 4000 are for applications. Ours add the HTTP status of the error. */
const CLOSE_CODE_OFFSET = 4000;

export function sendFrame<Frame extends { type: string }>(socket: WebSocket, frame: Frame): void {
  socket.send(JSON.stringify(frame));
}

export function closeSocket(socket: WebSocket, code: ErrorCode): void {
  socket.close(CLOSE_CODE_OFFSET + STATUS_BY_ERROR_CODE[code], code);
}

/** Closes `socket` with the code of an `ApiError`. Any other error is reported with `tags`. */
export function handleSocketError(
  errorReporter: ErrorReporter,
  socket: WebSocket,
  error: unknown,
  tags?: Record<string, string>,
): void {
  if (error instanceof ApiError) return closeSocket(socket, error.code);
  errorReporter.report(error, tags);
  closeSocket(socket, 'internal_error');
}

/** Calls `listener` when `socket` closes, or at once if it has closed already. */
export function addCloseListener(socket: WebSocket, listener: () => void): void {
  if (socket.readyState === socket.CLOSED) listener();
  else socket.once('close', listener);
}

/** Terminates `socket` when it misses a pong. Also sends `heartbeat` frames, since a client cannot observe pings. */
export function startHeartbeat(socket: WebSocket): void {
  let isPongPending = false;
  socket.on('pong', () => (isPongPending = false));
  const timer = setInterval(() => {
    if (isPongPending) return socket.terminate();
    isPongPending = true;
    socket.ping();
    sendFrame<ControlFrame>(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);
  addCloseListener(socket, () => clearInterval(timer));
}

/** Resolves to the token of the first frame. Call it before any `await` in the route handler, or the frame is lost. */
export function readToken(socket: WebSocket): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => socket.terminate(), HANDSHAKE_TIMEOUT_MS);
    socket.once('close', () => {
      clearTimeout(timer);
      reject(new ApiError('unauthenticated', 'The socket closed before its authenticate frame'));
    });
    socket.once('message', (data) => {
      clearTimeout(timer);
      try {
        resolve(authenticateFrameSchema.parse(JSON.parse(String(data))).token);
      } catch {
        reject(new ApiError('validation_failed', 'The first frame must be an authenticate frame'));
      }
    });
  });
}
