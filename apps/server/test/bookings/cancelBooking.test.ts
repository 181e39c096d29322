import { expect, test } from 'vitest';
import { createConfirmedBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { CAPTURED_ONCE, getPaymentState, REFUNDED_ONCE, VOIDED_ONCE } from '../support/ledgerQueries.ts';
import {
  cancelBooking,
  createCancelledBooking,
  createProposedReschedule,
} from '../support/lifecycleFactories.ts';
import { blockUser } from '../support/messagingFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('cancels a request with a void', async () => {
  const fixture = await createRequestedBooking(server);

  await cancelBooking(fixture.dancer, fixture.booking, 0);

  expect(await getPaymentState(server, fixture)).toEqual({ status: 'cancelled', ...VOIDED_ONCE });
});

test.each([
  ['dancer', '2027-01-17T22:59:59.999Z', 4800, REFUNDED_ONCE],
  ['dancer', '2027-01-17T23:00:00.000Z', 0, CAPTURED_ONCE],
  ['dancer', '2027-01-18T22:59:59.999Z', 0, CAPTURED_ONCE],
  ['instructor', '2027-01-18T22:00:00.000Z', 4800, REFUNDED_ONCE],
  ['instructor', '2027-01-19T00:59:59.999Z', 4800, REFUNDED_ONCE],
])('a cancellation by the %s at %s refunds %i', async (role, now, refundMinor, expectedPayment) => {
  const fixture = await createConfirmedBooking(server);
  server.clock.freeze(now);

  await cancelBooking(fixture[role], fixture.booking, refundMinor);

  expect(await getPaymentState(server, fixture)).toEqual({ status: 'cancelled', ...expectedPayment });
});

test.each([
  ['dancer', 'the start', '2027-01-18T23:00:00Z', 0],
  ['instructor', 'completion', '2027-01-19T01:00:00Z', 4800],
])('refuses the %s from %s', async (role, _description, now, refundMinor) => {
  const fixture = await createConfirmedBooking(server);
  server.clock.freeze(now);

  const response = await cancelBooking(fixture[role], fixture.booking, refundMinor);

  expect(response.body.error.code).toBe('invalid_transition');
});

test('refuses a refund that lapsed while the sheet was open', async () => {
  const { dancer, booking } = await createConfirmedBooking(server);
  server.clock.freeze('2027-01-17T23:00:00Z');

  const response = await cancelBooking(dancer, booking, 4800);

  expect(response.body.error.code).toBe('terms_changed');
});

test('refuses to cancel, as a free request, a lesson that has become non-refundable', async () => {
  const { dancer, booking } = await createConfirmedBooking(server, { startUtc: '2027-01-13T03:00:00Z' });

  const response = await dancer.post(`/v1/bookings/${booking.id}/cancel`, {
    expectedRefundMinor: 0,
    expectedStatus: 'requested',
  });

  expect(response.body.error.code).toBe('terms_changed');
});

test('refuses a second cancellation', async () => {
  const { dancer, booking } = await createCancelledBooking(server);

  const response = await cancelBooking(dancer, booking, 4800);

  expect(response.body.error.code).toBe('invalid_transition');
});

test('refunds once when both parties cancel at once', async () => {
  const { instructor, dancer, booking } = await createConfirmedBooking(server);

  await Promise.all([cancelBooking(dancer, booking, 4800), cancelBooking(instructor, booking, 4800)]);

  expect(await getPaymentState(server, { dancer, booking })).toEqual({
    status: 'cancelled',
    ...REFUNDED_ONCE,
  });
});

test('leaves no earnings when both parties cancel at once', async () => {
  const { instructor, dancer, booking } = await createConfirmedBooking(server);

  await Promise.all([cancelBooking(dancer, booking, 4800), cancelBooking(instructor, booking, 4800)]);

  const response = await instructor.get('/v1/me/earnings');
  expect(response.body).toMatchObject({ pendingMinor: 0, availableMinor: 0, paidMinor: 0 });
});

test('rejects the pending proposal', async () => {
  const { dancer, booking } = await createProposedReschedule(server);

  const response = await cancelBooking(dancer, booking, 4800);

  expect(response.body.pendingReschedule).toBeNull();
});

test('cancels as usual after a block', async () => {
  const { instructor, dancer, booking } = await createConfirmedBooking(server);
  await getSuccessBody(blockUser(instructor, dancer));

  const response = await cancelBooking(dancer, booking, 4800);

  expect(response.body.status).toBe('cancelled');
});
