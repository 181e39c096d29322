import { expect, test } from 'vitest';
import { createConfirmedBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import { getPaymentState, VOIDED_ONCE } from '../support/ledgerQueries.ts';
import { createRenewableBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('declines a request with a void', async () => {
  const fixture = await createRequestedBooking(server);

  await fixture.instructor.post(`/v1/bookings/${fixture.booking.id}/decline`);

  expect(await getPaymentState(server, fixture)).toEqual({ status: 'declined', ...VOIDED_ONCE });
});

test('refuses a confirmed booking', async () => {
  const { instructor, booking } = await createConfirmedBooking(server);

  const response = await instructor.post(`/v1/bookings/${booking.id}/decline`);

  expect(response.body.error.code).toBe('invalid_transition');
});

test('ends the need to renew the payment', async () => {
  const { instructor, booking } = await createRenewableBooking(server);

  const response = await instructor.post(`/v1/bookings/${booking.id}/decline`);

  expect(response.body.paymentRenewalRequired).toBe(false);
});
