import { expect, test } from 'vitest';
import { FAULT_MODES } from '../../dev/fakes/faultInjectingGateway.ts';
import { confirmBooking, createRequestedBooking, listPaymentStatuses } from '../support/bookingFactories.ts';
import { listLedgerAmounts } from '../support/ledgerQueries.ts';
import { createRenewableBooking, reloadBooking, renewPayment } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('a declined capture requires a renewal', async () => {
  const { booking } = await createRenewableBooking(server);

  expect(booking.paymentRenewalRequired).toBe(true);
});

test('refuses a confirmation until the payment is renewed', async () => {
  const { instructor, booking } = await createRenewableBooking(server);

  const response = await confirmBooking(instructor, booking);

  expect(response.body.error.code).toBe('invalid_transition');
});

test('replaces the authorization', async () => {
  const { dancer, booking } = await createRenewableBooking(server);

  await renewPayment(dancer, booking);

  expect(await listPaymentStatuses(server, dancer)).toEqual(['authorized', 'voided']);
});

test('authorizes the original price after the class’s price changed', async () => {
  const { instructor, dancer, danceClass, booking } = await createRenewableBooking(server);
  await instructor.patch(`/v1/classes/${danceClass.id}`, { priceMinor: 9900 });

  await renewPayment(dancer, booking);

  expect(await listLedgerAmounts(server, dancer)).toEqual([-4800, -4800, 4800]);
});

test('keeps expiresAt', async () => {
  const { dancer, booking } = await createRenewableBooking(server);
  server.clock.freeze('2027-01-14T14:00:00Z');

  const response = await renewPayment(dancer, booking);

  expect(response.body.expiresAt).toBe('2027-01-15T14:00:00.000Z');
});

test('lets the instructor capture the new authorization', async () => {
  const { instructor, dancer, booking } = await createRenewableBooking(server);
  await renewPayment(dancer, booking);

  await confirmBooking(instructor, booking);

  expect(await listPaymentStatuses(server, dancer)).toEqual(['captured', 'voided']);
});

test('leaves one authorization after concurrent renewals', async () => {
  const { dancer, booking } = await createRenewableBooking(server);

  await Promise.all([
    renewPayment(dancer, booking),
    renewPayment(dancer, booking),
    renewPayment(dancer, booking),
  ]);

  const paymentStatuses = await listPaymentStatuses(server, dancer);
  expect(paymentStatuses.filter((status) => status !== 'voided')).toEqual(['authorized']);
});

test('refuses a request whose capture was not declined', async () => {
  const { dancer, booking } = await createRequestedBooking(server);

  const response = await renewPayment(dancer, booking);

  expect(response.body.error.code).toBe('invalid_transition');
});

test('refuses a renewal at expiresAt', async () => {
  const { dancer, booking } = await createRenewableBooking(server);
  server.clock.freeze('2027-01-15T14:00:00Z');

  const response = await renewPayment(dancer, booking);

  expect(response.body.error.code).toBe('invalid_transition');
});

test.each(FAULT_MODES)('leaves the booking unchanged after a %s of the new authorization', async (mode) => {
  const { dancer, booking } = await createRenewableBooking(server);
  server.paymentGateway.failNextCall('authorize', mode);

  await renewPayment(dancer, booking);

  expect(await reloadBooking(dancer, booking)).toEqual(booking);
});

test.each(FAULT_MODES)('voids the old authorization later after a %s of its void', async (mode) => {
  const { dancer, booking } = await createRenewableBooking(server);
  server.paymentGateway.failNextCall('void', mode);
  await renewPayment(dancer, booking);

  await server.runJobs();

  expect(await listPaymentStatuses(server, dancer)).toEqual(['authorized', 'voided']);
});
