import { expect, test } from 'vitest';
import {
  createClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
  saveRules,
} from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { createCancelledBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const MORNING_RULES = [{ weekday: 1, startLocal: '09:00', endLocal: '12:00' }];

async function listConflicts(instructor) {
  const { items } = await getSuccessBody(instructor.get('/v1/me/conflicting-bookings'));
  return items;
}

test.each([
  ['requested', createRequestedBooking],
  ['confirmed', createConfirmedBooking],
])('lists, unchanged, a %s booking outside the new weekly rules', async (_status, createBooking) => {
  const { instructor, danceClass, booking } = await createBooking(server);

  await saveRules(instructor, danceClass, MORNING_RULES);

  expect(await listConflicts(instructor)).toEqual([booking]);
});

test('lists a booking on a blackout', async () => {
  const { instructor, booking } = await createConfirmedBooking(server);

  await instructor.put('/v1/me/blackouts/2027-01-18', {});

  expect(await listConflicts(instructor)).toEqual([booking]);
});

test('checks each booking against the rules of its own class', async () => {
  const { instructor, dancer } = await createConfirmedBooking(server);
  const morningClass = await createClass(instructor, { rules: MORNING_RULES });

  await getSuccessBody(requestSlot(dancer, morningClass, { startUtc: '2027-01-18T14:00:00Z' }));

  expect(await listConflicts(instructor)).toEqual([]);
});

test('leaves out a cancelled booking', async () => {
  const { instructor } = await createCancelledBooking(server);

  await getSuccessBody(instructor.put('/v1/me/blackouts/2027-01-18', {}));

  expect(await listConflicts(instructor)).toEqual([]);
});
