import { expect, test } from 'vitest';
import { FAULT_MODES } from '../../dev/fakes/faultInjectingGateway.ts';
import { createRequestedBooking, listPaymentStatuses } from '../support/bookingFactories.ts';
import { listLedgerAmounts } from '../support/ledgerQueries.ts';
import { createRenewableBooking, reloadBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function renewPayment({ dancer, booking }) {
  return dancer.post(`/v1/bookings/${booking.id}/renew-payment`);
}

test('a declined capture requires a renewal', async () => {
  const { booking } = await createRenewableBooking(server);

  expect(booking.paymentRenewalRequired).toBe(true);
});

test('refuses a confirmation until the payment is renewed', async () => {
  const { instructor, booking } = await createRenewableBooking(server);

  const response = await instructor.post(`/v1/bookings/${booking.id}/confirm`);

  expect(response.body.error.code).toBe('invalid_transition');
});

test('replaces the authorization', async () => {
  const fixture = await createRenewableBooking(server);

  await renewPayment(fixture);

  expect(await listPaymentStatuses(server, fixture.dancer)).toEqual(['authorized', 'voided']);
});

test('authorizes the original price after the class’s price changed', async () => {
  const fixture = await createRenewableBooking(server);
  await fixture.instructor.patch(`/v1/classes/${fixture.danceClass.id}`, { priceMinor: 9900 });

  await renewPayment(fixture);

  expect(await listLedgerAmounts(server, fixture.dancer)).toEqual([-4800, -4800, 4800]);
});

test('keeps expiresAt', async () => {
  const fixture = await createRenewableBooking(server);
  server.clock.freeze('2027-01-14T14:00:00Z');

  const response = await renewPayment(fixture);

  expect(response.body.expiresAt).toBe('2027-01-15T14:00:00.000Z');
});

test('lets the instructor capture the new authorization', async () => {
  const fixture = await createRenewableBooking(server);
  await renewPayment(fixture);

  await fixture.instructor.post(`/v1/bookings/${fixture.booking.id}/confirm`);

  expect(await listPaymentStatuses(server, fixture.dancer)).toEqual(['captured', 'voided']);
});

test('leaves one authorization after concurrent renewals', async () => {
  const fixture = await createRenewableBooking(server);

  await Promise.all([renewPayment(fixture), renewPayment(fixture), renewPayment(fixture)]);

  const paymentStatuses = await listPaymentStatuses(server, fixture.dancer);
  expect(paymentStatuses.filter((status) => status !== 'voided')).toEqual(['authorized']);
});

test('refuses a request whose capture was not declined', async () => {
  const response = await renewPayment(await createRequestedBooking(server));

  expect(response.body.error.code).toBe('invalid_transition');
});

test('refuses a renewal at expiresAt', async () => {
  const fixture = await createRenewableBooking(server);
  server.clock.freeze('2027-01-15T14:00:00Z');

  const response = await renewPayment(fixture);

  expect(response.body.error.code).toBe('invalid_transition');
});

test.each(FAULT_MODES)('leaves the booking unchanged after a %s of the new authorization', async (mode) => {
  const fixture = await createRenewableBooking(server);
  server.paymentGateway.failNextCall('authorize', mode);

  await renewPayment(fixture);

  expect(await reloadBooking(fixture.dancer, fixture.booking)).toEqual(fixture.booking);
});

test.each(FAULT_MODES)('voids the old authorization later after a %s of its void', async (mode) => {
  const fixture = await createRenewableBooking(server);
  server.paymentGateway.failNextCall('void', mode);
  await renewPayment(fixture);

  await server.runJobs();

  expect(await listPaymentStatuses(server, fixture.dancer)).toEqual(['authorized', 'voided']);
});
