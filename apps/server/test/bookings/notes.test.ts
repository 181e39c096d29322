import { expect, test } from 'vitest';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../support/bookingFactories.ts';
import { createCompletedBooking, reloadBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function saveInstructorNote({ instructor, booking }, text) {
  return instructor.put(`/v1/bookings/${booking.id}/instructor-note`, { text });
}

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
  const fixture = await createCompletedBooking(server);

  await saveInstructorNote(fixture, 'Keep your steps small.');

  const { instructorNote } = await reloadBooking(fixture.dancer, fixture.booking);
  expect(instructorNote).toBe('Keep your steps small.');
});

test('removes the instructor’s note when its text is blank', async () => {
  const fixture = await createCompletedBooking(server);
  await saveInstructorNote(fixture, 'Keep your steps small.');

  const response = await saveInstructorNote(fixture, ' ');

  expect(response.body.instructorNote).toBeNull();
});

test.each([
  ['2027-01-18T22:59:59.999Z', 409],
  ['2027-01-18T23:00:00.000Z', 200],
])('at %s, around the start, answers the instructor’s note with %i', async (now, expectedStatus) => {
  const fixture = await createConfirmedBooking(server);
  server.clock.freeze(now);

  const response = await saveInstructorNote(fixture, 'Keep your steps small.');

  expect(response.status).toBe(expectedStatus);
});
