import { expect, test } from 'vitest';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../support/bookingFactories.ts';
import { createCompletedBooking, reloadBooking, saveInstructorNote } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('shows the dancer’s note to the instructor as it was typed', async () => {
  const { instructor, booking } = await createRequestedBooking(server, {
    dancerNote: 'Turns & <b>"spins"</b>\n💃',
  });

  const { dancerNote } = await reloadBooking(instructor, booking);

  expect(dancerNote).toBe('Turns & <b>"spins"</b>\n💃');
});

test.each([
  [500, 200],
  [501, 400],
])('answers a dancer’s note of %i emoji with %i', async (length, expectedStatus) => {
  const { dancer, danceClass } = await createBookableClass(server);

  const response = await requestSlot(dancer, danceClass, { dancerNote: '💃'.repeat(length) });

  expect(response.status).toBe(expectedStatus);
});

test('shows the instructor’s note to the dancer', async () => {
  const { instructor, dancer, booking } = await createCompletedBooking(server);

  await saveInstructorNote(instructor, booking, 'Keep your steps small.');

  const { instructorNote } = await reloadBooking(dancer, booking);
  expect(instructorNote).toBe('Keep your steps small.');
});

test('removes the instructor’s note when its text is blank', async () => {
  const { instructor, booking } = await createCompletedBooking(server);
  await saveInstructorNote(instructor, booking, 'Keep your steps small.');

  const response = await saveInstructorNote(instructor, booking, ' ');

  expect(response.body.instructorNote).toBeNull();
});

test.each([
  ['2027-01-18T22:59:59.999Z', 409],
  ['2027-01-18T23:00:00.000Z', 200],
])('at %s, around the start, answers the instructor’s note with %i', async (now, expectedStatus) => {
  const { instructor, booking } = await createConfirmedBooking(server);
  server.clock.freeze(now);

  const response = await saveInstructorNote(instructor, booking, 'Keep your steps small.');

  expect(response.status).toBe(expectedStatus);
});
