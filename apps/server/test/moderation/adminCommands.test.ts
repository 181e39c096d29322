import { describe, expect, onTestFinished, test } from 'vitest';
import { createLessonHistory } from '../support/accountFactories.ts';
import { getAdminJson, runAdminCommand } from '../support/adminCommands.ts';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  listPaymentStatuses,
  requestSlot,
} from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { createCompletedBooking, createReviewedBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function findPayoutLine(instructor) {
  const csv = await runAdminCommand(server, 'list-payouts-due');
  return csv.split('\n').find((line) => line.includes(instructor.id));
}

async function getLatestAuditEntry() {
  return (await getAdminJson(server, 'list-audit-log', '--limit', '1'))[0];
}

test('hide-class keeps the class unbookable after its instructor activates it', async () => {
  const { instructor, dancer, danceClass } = await createBookableClass(server);

  await runAdminCommand(server, 'hide-class', danceClass.id);

  await instructor.patch(`/v1/classes/${danceClass.id}`, { active: true });
  const response = await requestSlot(dancer, danceClass);
  expect(response.status).toBe(404);
});

test('hide-review removes the review from its list', async () => {
  const { instructor, review } = await createReviewedBooking(server);

  await runAdminCommand(server, 'hide-review', review.id);

  const response = await instructor.get(`/v1/instructors/${instructor.id}/reviews`);
  expect(response.body.items).toEqual([]);
});

test('find-user prints the user’s bookings', async () => {
  const { dancer, booking } = await createConfirmedBooking(server);

  const overview = await getAdminJson(server, 'find-user', dancer.email.toUpperCase());

  expect(overview).toMatchObject({ id: dancer.id, bookings: [{ id: booking.id }] });
});

test.each([
  'resolve-report',
  'hide-class',
  'hide-review',
  'find-user',
  'suspend-user',
  'restore-user',
  'refund-booking',
])('%s refuses an unknown subject', async (command) => {
  await expect(runAdminCommand(server, command, 'unknown')).rejects.toThrow('unknown does not exist');
});

describe('refund-booking', () => {
  test('refunds a completed booking', async () => {
    const { dancer, booking } = await createCompletedBooking(server);

    await runAdminCommand(server, 'refund-booking', booking.id);

    expect(await listPaymentStatuses(server, dancer)).toEqual(['refunded']);
  });

  test('refuses a request, which was never charged', async () => {
    const { booking } = await createRequestedBooking(server);

    await expect(runAdminCommand(server, 'refund-booking', booking.id)).rejects.toThrow('authorized');
  });
});

describe('list-payouts-due', () => {
  test('starts with a header', async () => {
    const [header] = (await runAdminCommand(server, 'list-payouts-due')).split('\n');

    expect(header).toBe(
      '"instructorId","displayName","holderName","accountReference","currency","amount","amountMinor"',
    );
  });

  test('lists an available balance with its payout account', async () => {
    const { instructor } = await createCompletedBooking(server);

    expect(await findPayoutLine(instructor)).toBe(
      `"${instructor.id}","Lucía Reyes","Lucía Reyes","US00 1234 5678","USD","40.80",4080`,
    );
  });

  test.each([
    ['=SUM(A1:A9)', `"'=SUM(A1:A9)"`],
    ['+1 Crew', `"'+1 Crew"`],
    ['@studio', `"'@studio"`],
    ['Reyes, "Lu";=1', '"Reyes, ""Lu"";=1"'],
  ])('keeps the name %s as text', async (displayName, expectedCell) => {
    const { instructor } = await createCompletedBooking(server);

    await instructor.patch('/v1/me', { displayName });

    expect(await findPayoutLine(instructor)).toContain(`,${expectedCell},`);
  });
});

describe('record-payout', () => {
  test('moves the amount from available to paid', async () => {
    const { instructor } = await createCompletedBooking(server);

    await runAdminCommand(server, 'record-payout', instructor.id, '4000', 'TRANSFER-1');

    const response = await instructor.get('/v1/me/earnings');
    expect(response.body).toMatchObject({ availableMinor: 80, paidMinor: 4000 });
  });

  test.each(['0', '4081', '40.00', 'all'])('refuses the amount %s for a balance of 4080', async (amount) => {
    const { instructor } = await createCompletedBooking(server);

    await expect(
      runAdminCommand(server, 'record-payout', instructor.id, amount, 'TRANSFER-1'),
    ).rejects.toThrow('must be an integer');
  });
});

describe('verify-ledger', () => {
  test('accepts a consistent ledger', async () => {
    await createCompletedBooking(server);

    expect(await runAdminCommand(server, 'verify-ledger')).toBe('The ledger is consistent.\n');
  });

  test('names a booking whose payment does not match', async () => {
    const { booking } = await createConfirmedBooking(server);
    const setPaymentStatus = (status) =>
      server.database
        .updateTable('ledgerPayments')
        .set({ status })
        .where('id', '=', booking.paymentAuthId)
        .execute();
    await setPaymentStatus('voided');
    onTestFinished(() => setPaymentStatus('captured'));

    await expect(runAdminCommand(server, 'verify-ledger')).rejects.toThrow(booking.id);
  });
});

describe('the audit log', () => {
  test.each([
    ['resolve-report', 'report', 'resolveReport'],
    ['hide-class', 'danceClass', 'hideClass'],
    ['hide-review', 'review', 'hideReview'],
    ['suspend-user', 'dancer', 'suspendUser'],
    ['restore-user', 'dancer', 'restoreUser'],
    ['refund-booking', 'booking', 'refundBooking'],
  ])('records %s', async (command, subjectName, action) => {
    const fixture = await createLessonHistory(server);
    const subject = { type: 'review', id: fixture.review.id };
    const report = await getSuccessBody(fixture.instructor.post('/v1/reports', { subject, reason: 'spam' }));
    const subjectId = { ...fixture, report }[subjectName].id;

    await runAdminCommand(server, command, subjectId, '--operator', 'sam', '--note', 'Ticket 12');

    expect(await getLatestAuditEntry()).toMatchObject({
      action,
      subjectId,
      operatorName: 'sam',
      note: 'Ticket 12',
      createdAt: '2027-01-19T01:00:00.000Z',
    });
  });

  test('records a payout', async () => {
    const { instructor } = await createCompletedBooking(server);

    await runAdminCommand(server, 'record-payout', instructor.id, '4080', 'TRANSFER-1');

    expect((await getLatestAuditEntry()).action).toBe('recordPayout');
  });

  test('records each booking that a suspension cancels', async () => {
    const { dancer, booking } = await createConfirmedBooking(server);

    await runAdminCommand(server, 'suspend-user', dancer.id);

    expect(await getLatestAuditEntry()).toMatchObject({ action: 'cancelBooking', subjectId: booking.id });
  });

  test('records a refund whose gateway call timed out', async () => {
    const { booking } = await createConfirmedBooking(server);
    server.paymentGateway.failNextCall('refund', 'timeout_after_commit');

    await expect(runAdminCommand(server, 'refund-booking', booking.id)).rejects.toThrow('timed out');

    expect(await getLatestAuditEntry()).toMatchObject({ action: 'refundBooking', subjectId: booking.id });
  });

  test('is append-only', async () => {
    await expect(server.database.deleteFrom('auditEntries').execute()).rejects.toThrow('append-only');
  });
});
