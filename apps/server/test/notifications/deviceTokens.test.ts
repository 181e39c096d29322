import { expect, test } from 'vitest';
import { findRecipient } from '../../src/modules/delivery/recipient.ts';
import { signOut } from '../support/authRequests.ts';
import { createBookableClass, requestSlot } from '../support/bookingFactories.ts';
import { listDeliveredPushTypes, registerDevice } from '../support/notificationFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

async function createInstructorDevice() {
  const { instructor, dancer, danceClass } = await createBookableClass(server);
  const token = await registerDevice(server, instructor);
  return { instructor, token, notifyInstructor: () => requestSlot(dancer, danceClass) };
}

test('keeps pushing to a device after the user registers a second one', async () => {
  const { instructor, token, notifyInstructor } = await createInstructorDevice();
  await registerDevice(server, await server.signIn(instructor.email));

  await notifyInstructor();

  expect(await listDeliveredPushTypes(server, token)).toEqual(['booking_requested']);
});

test('pushes once to a token that was registered twice', async () => {
  const { instructor, token, notifyInstructor } = await createInstructorDevice();
  await registerDevice(server, instructor, { token });

  await notifyInstructor();

  expect(await listDeliveredPushTypes(server, token)).toEqual(['booking_requested']);
});

test('stops pushing to a token that its session replaced', async () => {
  const { instructor, token, notifyInstructor } = await createInstructorDevice();
  await registerDevice(server, instructor);

  await notifyInstructor();

  expect(await listDeliveredPushTypes(server, token)).toEqual([]);
});

test('stops pushing to a device after its sign-out', async () => {
  const { instructor, token, notifyInstructor } = await createInstructorDevice();
  await signOut(server, instructor.session);

  await notifyInstructor();

  expect(await listDeliveredPushTypes(server, token)).toEqual([]);
});

test('stops pushing to a token that another user registered', async () => {
  const { token, notifyInstructor } = await createInstructorDevice();
  await registerDevice(server, await createDancer(server), { token });

  await notifyInstructor();

  expect(await listDeliveredPushTypes(server, token)).toEqual([]);
});

test('keeps a token when the session that registered it earlier is revoked late', async () => {
  const { instructor, token, notifyInstructor } = await createInstructorDevice();
  await registerDevice(server, await server.signIn(instructor.email), { token });
  await signOut(server, instructor.session);

  await notifyInstructor();

  expect(await listDeliveredPushTypes(server, token)).toEqual(['booking_requested']);
});

test('deletes a token that the push service no longer knows', async () => {
  const { instructor, token, notifyInstructor } = await createInstructorDevice();
  server.pushSender.unregisterToken(token);

  await notifyInstructor();
  await server.runJobs();

  expect(await findRecipient(server.database, instructor.id)).toMatchObject({ devices: [] });
});

test.each([
  ['an empty token', { token: '', platform: 'ios' }],
  ['a token of 1,025 characters', { token: 'a'.repeat(1025), platform: 'ios' }],
  ['a token with U+0000', { token: 'a\0b', platform: 'ios' }],
  ['an unknown platform', { token: 'abc', platform: 'web' }],
])('refuses %s', async (_description, body) => {
  const dancer = await createDancer(server);

  const response = await dancer.put('/v1/me/device-token', body);

  expect(response.status).toBe(400);
});
