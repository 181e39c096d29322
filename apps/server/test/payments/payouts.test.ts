import { expect, test } from 'vitest';
import { refundBookingAsOperator } from '../../src/modules/bookings/operatorActions.ts';
import { getUnpaidBalanceMinor } from '../../src/modules/payments/balances.ts';
import { listPayoutsDue, recordPayout } from '../../src/modules/payments/payouts.ts';
import { verifyLedger } from '../../src/modules/payments/verifyLedger.ts';
import { createConfirmedBooking } from '../support/bookingFactories.ts';
import { listLedgerAmounts } from '../support/ledgerQueries.ts';
import { createCompletedBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

function payInstructor(instructor, amountMinor, reference = 'TRANSFER-1') {
  return server.database
    .transaction()
    .execute((transaction) =>
      recordPayout(server, transaction, { instructorId: instructor.id, amountMinor, reference }),
    );
}

async function listPayoutsDueTo(instructor) {
  const payoutsDue = await listPayoutsDue(server.database);
  return payoutsDue.filter(({ instructorId }) => instructorId === instructor.id);
}

test('lists the available balance with the payout account', async () => {
  const { instructor } = await createCompletedBooking(server);

  expect(await listPayoutsDueTo(instructor)).toEqual([
    {
      instructorId: instructor.id,
      displayName: 'Lucía Reyes',
      holderName: 'Lucía Reyes',
      accountReference: 'US00 1234 5678',
      currency: 'USD',
      amountMinor: 4080,
    },
  ]);
});

test('lists no pending earnings as due', async () => {
  const { instructor } = await createConfirmedBooking(server);

  expect(await listPayoutsDueTo(instructor)).toEqual([]);
});

test('debits the instructor’s ledger account', async () => {
  const { instructor } = await createCompletedBooking(server);

  await payInstructor(instructor, 4080);

  expect(await listLedgerAmounts(server, instructor, 'instructor')).toEqual([-4080, 4080]);
});

test('keeps the ledger consistent', async () => {
  const { instructor } = await createCompletedBooking(server);

  await payInstructor(instructor, 4080);

  expect(await verifyLedger(server.database)).toEqual([]);
});

test.each([4081, 0, -1, 0.5])('refuses amountMinor %d from a balance of 4080', async (amountMinor) => {
  const { instructor } = await createCompletedBooking(server);

  await expect(payInstructor(instructor, amountMinor)).rejects.toMatchObject({ code: 'validation_failed' });
});

test('refuses a reference that is already recorded', async () => {
  const { instructor } = await createCompletedBooking(server);
  await payInstructor(instructor, 1000);

  await expect(payInstructor(instructor, 1000)).rejects.toThrow(
    'A payout with reference TRANSFER-1 is already recorded',
  );
});

test('records one of several concurrent payouts of the whole balance', async () => {
  const { instructor } = await createCompletedBooking(server);

  await Promise.allSettled(
    ['A', 'B', 'C', 'D'].map((reference) => payInstructor(instructor, 4080, reference)),
  );

  const response = await instructor.get('/v1/me/earnings');
  expect(response.body.paidMinor).toBe(4080);
});

test('carries a refund after a payout as a negative balance', async () => {
  const { instructor, booking } = await createCompletedBooking(server);
  await payInstructor(instructor, 4080);

  await refundBookingAsOperator(server, booking.id);

  expect(await getUnpaidBalanceMinor(server.database, instructor.id)).toBe(-4080);
});
