import type {
  EnterFrame,
  Peer,
  RoomCloseReason,
  RoomEvent,
  RoomRequest,
  Signal,
} from '@eightcount/contracts/signaling';
import { getOtherRole } from '@eightcount/domain/roles';
import type { WebSocket } from 'ws';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { sendFrame } from '../../realtime/sockets.ts';
import { isSessionActive } from '../auth/sessions.ts';
import { updateOpenAttendance } from '../bookings/attendances.ts';
import { getBookingRow } from '../bookings/queries.ts';
import { enterCall } from './enterCall.ts';
import type { Participant } from './joinTokens.ts';
import { deleteCallMember, dequeueSignals, findCallMember, insertSignal } from './queries.ts';
import { findCloseReason } from './roomRules.ts';
import { publishRoomChanged } from './roomTopic.ts';

/** One authenticated socket's part in a room. The caller awaits each call before the next. */
interface RoomConnection {
  handleRequest: (request: RoomRequest) => Promise<void>;
  /** Reads the room from the database and sends what the client has not seen. Closes the socket if it may not stay. */
  synchronizeRoom: () => Promise<void>;
  renewAttendance: () => Promise<void>;
  endAttendance: () => Promise<void>;
}

export function createRoomConnection(
  dependencies: Dependencies,
  socket: WebSocket,
  participant: Participant,
): RoomConnection {
  const { database, clock, pubSub } = dependencies;
  const { bookingId, role, sessionId } = participant;
  // Both are set once the socket has entered the call.
  let clientId: string | undefined;
  let attendanceId: string | undefined;
  let isSubscribed = false;
  let lastSentPeer: Peer | null | undefined;

  function closeRoom(reason: RoomCloseReason): void {
    sendFrame<RoomEvent>(socket, { type: 'closed', reason });
    socket.close();
  }

  async function findPeer(): Promise<Peer | null> {
    const member = await findCallMember(database, bookingId, getOtherRole(role));
    if (!member) return null;
    return { clientId: member.clientId, attendanceId: member.attendanceId, isPresent: member.isPresent };
  }

  async function isReplaced(): Promise<boolean> {
    if (!attendanceId) return false;
    const member = await findCallMember(database, bookingId, role);
    if (!member || member.clientId !== clientId) return true;
    if (member.attendanceId === attendanceId && member.isPresent) return false;
    // The client then reconnects, which starts a new attendance.
    throw new ApiError('service_unavailable', `Attendance ${attendanceId} has ended`);
  }

  async function sendChanges(): Promise<void> {
    // Signals first: the peer that is read afterwards is then at least as new as their sender.
    const signals = attendanceId ? await dequeueSignals(database, attendanceId) : [];
    const peer = await findPeer();
    if (!isDeepStrictEqual(peer, lastSentPeer)) sendFrame<RoomEvent>(socket, { type: 'peer', peer });
    lastSentPeer = peer;
    for (const { senderId, signal } of signals) {
      if (senderId === peer?.attendanceId) sendFrame<RoomEvent>(socket, { type: 'signal', signal });
    }
  }

  async function synchronizeRoom(): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    if (!(await isSessionActive(database, sessionId))) {
      throw new ApiError('unauthenticated', 'The session of this join token has ended');
    }
    const closeReason = findCloseReason(await getBookingRow(database, bookingId), clock.now());
    if (closeReason) closeRoom(closeReason);
    else if (await isReplaced()) closeRoom('replaced');
    else if (isSubscribed) await sendChanges();
  }

  function subscribeClient(): Promise<void> {
    isSubscribed = true;
    return synchronizeRoom();
  }

  async function handleEnter(frame: EnterFrame): Promise<void> {
    clientId = frame.clientId;
    attendanceId = await enterCall(dependencies, participant, frame);
    if (!attendanceId) return closeRoom('replaced');
    await publishRoomChanged(pubSub, bookingId);
    await subscribeClient();
  }

  function getAttendanceId(): string {
    if (!attendanceId) throw new ApiError('forbidden', 'The socket has not entered the call');
    return attendanceId;
  }

  async function relaySignal(recipientId: string, signal: Signal): Promise<void> {
    const senderId = getAttendanceId();
    // A signal to a socket that is gone is dropped. The client negotiates again with its successor.
    if (recipientId !== lastSentPeer?.attendanceId || !lastSentPeer.isPresent) return;
    await insertSignal(database, { senderId, recipientId, signal });
    await publishRoomChanged(pubSub, bookingId);
  }

  async function handleLeave(): Promise<void> {
    await deleteCallMember(database, bookingId, getAttendanceId());
    socket.close();
  }

  return {
    synchronizeRoom,
    handleRequest(request) {
      switch (request.type) {
        case 'observe':
          return subscribeClient();
        case 'enter':
          return handleEnter(request);
        case 'signal':
          return relaySignal(request.recipientId, request.signal);
        case 'leave':
          return handleLeave();
      }
    },
    async renewAttendance() {
      if (attendanceId) await updateOpenAttendance(database, attendanceId, { lastSeenAt: clock.now() });
    },
    async endAttendance() {
      if (!attendanceId) return;
      await updateOpenAttendance(database, attendanceId, { leftAt: clock.now() });
      await publishRoomChanged(pubSub, bookingId);
    },
  };
}
