import { expect, test } from 'vitest';
import { FAULT_MODES } from '../../dev/fakes/faultInjectingGateway.ts';
import {
  cancelBookingAsOperator,
  refundBookingAsOperator,
} from '../../src/modules/bookings/operatorActions.ts';
import { createConfirmedBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { CAPTURED_ONCE, getPaymentState, REFUNDED_ONCE, VOIDED_ONCE } from '../support/ledgerQueries.ts';
import {
  cancelBooking,
  createCancelledBooking,
  createCompletedBooking,
  createDeclinedBooking,
} from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createLateCancelledBooking() {
  const fixture = await createConfirmedBooking(server, { startUtc: '2027-01-13T03:00:00Z' });
  await getSuccessBody(cancelBooking(fixture.dancer, fixture.booking, 0));
  return fixture;
}

test.each([
  ['voids a request', createRequestedBooking, { status: 'cancelled', ...VOIDED_ONCE }],
  ['refunds a confirmed booking', createConfirmedBooking, { status: 'cancelled', ...REFUNDED_ONCE }],
  ['leaves a completed booking', createCompletedBooking, { status: 'completed', ...CAPTURED_ONCE }],
])('the operator’s cancellation %s', async (_description, createBooking, expectedState) => {
  const fixture = await createBooking(server, { startUtc: '2027-01-13T03:00:00Z' });

  await cancelBookingAsOperator(server, fixture.booking.id);

  expect(await getPaymentState(server, fixture)).toEqual(expectedState);
});

test.each([
  ['confirmed', 'cancelled', createConfirmedBooking],
  ['completed', 'completed', createCompletedBooking],
  ['late-cancelled', 'cancelled', createLateCancelledBooking],
])('the operator’s refund leaves a %s booking %s', async (_description, status, createBooking) => {
  const fixture = await createBooking(server);

  await refundBookingAsOperator(server, fixture.booking.id);

  expect(await getPaymentState(server, fixture)).toEqual({ status, ...REFUNDED_ONCE });
});

test.each([
  ['authorized', createRequestedBooking],
  ['voided', createDeclinedBooking],
  ['refunded', createCancelledBooking],
])('refuses to refund a payment that is %s', async (_paymentStatus, createBooking) => {
  const { booking } = await createBooking(server);

  await expect(refundBookingAsOperator(server, booking.id)).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});

test.each(FAULT_MODES)(
  'reconciliation finishes the refund of a completed booking after a %s',
  async (mode) => {
    const fixture = await createCompletedBooking(server);
    server.paymentGateway.failNextCall('refund', mode);
    await Promise.allSettled([refundBookingAsOperator(server, fixture.booking.id)]);

    await server.runJobs();

    expect(await getPaymentState(server, fixture)).toEqual({ status: 'completed', ...REFUNDED_ONCE });
  },
);
