import { expect, test } from 'vitest';
import {
  createBookableClass,
  createClass,
  createRequestedBooking,
  listPaymentStatuses,
  requestSlot,
} from '../support/bookingFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, createInstructor } from '../support/userFactories.ts';

const server = await startTestServer();

test('creates a requested booking with an authorized payment', async () => {
  const { dancer, danceClass } = await createBookableClass(server);

  const response = await requestSlot(dancer, danceClass);

  expect(response.body).toMatchObject({ status: 'requested', paymentStatus: 'authorized' });
});

test('refuses a slot that another dancer has requested', async () => {
  const { danceClass } = await createRequestedBooking(server);

  const response = await requestSlot(await createDancer(server), danceClass);

  expect(response.body.error.code).toBe('slot_taken');
});

test('leaves one authorization after 50 concurrent requests for overlapping slots', async () => {
  const instructor = await createInstructor(server);
  const longClass = await createClass(instructor, {
    durationMin: 90,
    rules: [{ weekday: 1, startLocal: '17:00', endLocal: '18:30' }],
  });
  const shortClass = await createClass(instructor, { durationMin: 30 });
  const dancers = await Promise.all(Array.from({ length: 50 }, () => createDancer(server)));

  const responses = await Promise.all([
    ...dancers
      .slice(0, 25)
      .map((dancer) => requestSlot(dancer, longClass, { startUtc: '2027-01-18T22:00:00Z' })),
    ...dancers
      .slice(25)
      .map((dancer) => requestSlot(dancer, shortClass, { startUtc: '2027-01-18T23:00:00Z' })),
  ]);

  const paymentStatuses = await Promise.all(dancers.map((dancer) => listPaymentStatuses(server, dancer)));
  expect(responses.map((response) => response.status).sort()).toEqual([200, ...Array(49).fill(409)]);
  expect(paymentStatuses.flat().filter((status) => status !== 'voided')).toEqual(['authorized']);
});
