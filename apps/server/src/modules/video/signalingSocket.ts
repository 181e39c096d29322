import { getSignalingPath, roomRequestSchema, type RoomRequest } from '@eightcount/contracts/signaling';
import type { ControlFrame } from '@eightcount/contracts/socketProtocol';
import { SECOND_MS } from '@eightcount/domain/durations';
import type { WebSocket } from 'ws';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { RECONNECTED_TOPIC } from '../../realtime/pubSub.ts';
import {
  addCloseListener,
  closeSocket,
  handleSocketError,
  readToken,
  sendFrame,
  startHeartbeat,
} from '../../realtime/sockets.ts';
import { getSessionEndedTopic, getUserTopic } from '../../realtime/userEvents.ts';
import { verifyJoinToken } from './joinTokens.ts';
import { createRoomConnection } from './roomConnection.ts';
import { getRoomTopic } from './roomTopic.ts';

/** Bounds the delay of what no NOTIFY announces: the end of the lesson, and a NOTIFY that was lost. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;
/** A negotiation takes one description and a few dozen candidates. */
const MAX_FRAME_COUNT_PER_INTERVAL = 300;

function parseRequest(frameText: string): RoomRequest {
  try {
    return roomRequestSchema.parse(JSON.parse(frameText));
  } catch {
    throw new ApiError('validation_failed', 'The frame is not a valid room request');
  }
}

/** Resolves when the socket has closed and its attendance is recorded. */
async function serveSocket(
  dependencies: Dependencies,
  socket: WebSocket,
  bookingId: string,
  handleError: (error: unknown) => void,
): Promise<void> {
  const participant = verifyJoinToken(dependencies, await readToken(socket), bookingId);
  const connection = createRoomConnection(dependencies, socket, participant);
  let lastTask = Promise.resolve();
  let frameCount = 0;

  function enqueueTask(runTask: () => Promise<void>): void {
    lastTask = lastTask.then(runTask).catch(handleError);
  }

  function handleFrame(frameText: string): void {
    frameCount += 1;
    if (frameCount > MAX_FRAME_COUNT_PER_INTERVAL) return closeSocket(socket, 'rate_limited');
    enqueueTask(() => connection.handleRequest(parseRequest(frameText)));
  }

  const topics = [
    getRoomTopic(bookingId),
    // Carries the booking's cancellation.
    getUserTopic(participant.userId),
    getSessionEndedTopic(participant.sessionId),
    RECONNECTED_TOPIC,
  ];
  for (const topic of topics) {
    addCloseListener(
      socket,
      dependencies.pubSub.subscribe(topic, () => enqueueTask(connection.synchronizeRoom)),
    );
  }
  const pollTimer = setInterval(() => {
    frameCount = 0;
    enqueueTask(connection.renewAttendance);
    enqueueTask(connection.synchronizeRoom);
  }, POLL_INTERVAL_MS);
  addCloseListener(socket, () => clearInterval(pollTimer));

  await connection.synchronizeRoom();
  socket.on('message', (data) => handleFrame(String(data)));
  sendFrame<ControlFrame>(socket, { type: 'ready' });

  await new Promise<void>((resolve) => addCloseListener(socket, resolve));
  await lastTask;
  await connection.endAttendance();
}

export function registerSignalingSocket({ app }: Router, dependencies: Dependencies): void {
  const runningHandlers = new Set<Promise<void>>();

  app.get<{ Params: { id: string } }>(
    getSignalingPath(':id'),
    { websocket: true, schema: { hide: true } },
    (socket, { params: { id: bookingId } }) => {
      function handleError(error: unknown): void {
        handleSocketError(dependencies.errorReporter, socket, error, { bookingId });
      }

      startHeartbeat(socket);
      const handler = serveSocket(dependencies, socket, bookingId, handleError)
        .catch(handleError)
        .finally(() => runningHandlers.delete(handler));
      runningHandlers.add(handler);
    },
  );

  // A shutdown closes the sockets. Their attendances must be written before the database pool closes.
  app.addHook('onClose', async () => {
    await Promise.all(runningHandlers);
  });
}
