import { createConfirmedBooking } from './bookingFactories.ts';
import { getSuccessBody } from './httpClient.ts';

/** Returns the instant at `time` UTC on the day of the factories' lesson, which runs from 23:00 to 24:00. */
export function toLessonDayInstant(time) {
  return new Date(`2027-01-18T${time}Z`).toISOString();
}

/** Creates a confirmed booking, and freezes the clock at `time` on its day. */
export async function createLessonAt(server, time) {
  const fixture = await createConfirmedBooking(server);
  await getSuccessBody(server.anonymous.put('/dev/clock', { now: toLessonDayInstant(time) }));
  return fixture;
}

export async function getJoinToken(user, booking) {
  return (await getSuccessBody(user.post(`/v1/bookings/${booking.id}/join`))).joinToken;
}

/** Opens the booking's signaling socket and sends `token`. `closed` resolves to the close reason. */
export function openSignalingSocket(serverUrl, booking, token) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/v1/bookings/${booking.id}/call`);
  const frames = [];
  const send = (frame) => socket.send(JSON.stringify(frame));
  socket.addEventListener('open', () => send({ type: 'authenticate', token }));
  socket.addEventListener('message', ({ data }) => frames.push(JSON.parse(data)));

  /** Resolves to the next unread frame of `type`. */
  async function readFrame(type) {
    const index = frames.findIndex((frame) => frame.type === type);
    if (index >= 0) return frames.splice(index, 1)[0];
    await new Promise((resolve) => socket.addEventListener('message', resolve, { once: true }));
    return readFrame(type);
  }

  return {
    send,
    readFrame,
    close: () => socket.close(),
    closed: new Promise((resolve) => socket.addEventListener('close', ({ reason }) => resolve(reason))),
  };
}

/** Returns the socket, with the `peer` that the server first reported. */
async function joinRoom(serverUrl, user, booking, request) {
  const socket = openSignalingSocket(serverUrl, booking, await getJoinToken(user, booking));
  await socket.readFrame('ready');
  socket.send(request);
  return { ...socket, peer: (await socket.readFrame('peer')).peer };
}

export function observeRoom(serverUrl, user, booking) {
  return joinRoom(serverUrl, user, booking, { type: 'observe' });
}

export function enterRoom(serverUrl, user, booking, fields = {}) {
  return joinRoom(serverUrl, user, booking, {
    type: 'enter',
    clientId: 'phone',
    isReconnect: false,
    ...fields,
  });
}
