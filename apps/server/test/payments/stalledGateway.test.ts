import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../src/db/database.ts';
import { confirmBooking } from '../../src/modules/bookings/confirmBooking.ts';
import { declineBooking } from '../../src/modules/bookings/declineBooking.ts';
import { findOperation } from '../../src/modules/payments/operations.ts';
import { createRequestedBooking } from '../support/bookingFactories.ts';
import { CAPTURED_ONCE, getPaymentState, VOIDED_ONCE } from '../support/ledgerQueries.ts';
import { stallCalls } from '../support/stallCalls.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Starts a confirmation whose capture stalls until `finishConfirmation` is called. */
async function startStalledConfirmation(database = server.database) {
  const fixture = await createRequestedBooking(server);
  const capture = stallCalls(server.paymentGateway, 'capture');
  const input = { actorId: fixture.instructor.id, bookingId: fixture.booking.id };
  const confirmation = confirmBooking({ ...server, database }, input).catch((error) => error);
  await capture.waitForCalls();
  return {
    ...fixture,
    input,
    finishConfirmation() {
      capture.resumeCalls();
      return confirmation;
    },
  };
}

/** Starts a decline, and returns it once it has failed to acquire the lease. */
async function startWaitingDecline(input) {
  const updatedRowCounts = [];
  const database = server.database.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      updatedRowCounts.push(result.numAffectedRows);
      return result;
    },
  });
  const decline = declineBooking({ ...server, database }, input).catch((error) => error);
  await expect.poll(() => updatedRowCounts).toContain(0n);
  return { decline };
}

test('a stalled capture holds no pooled connection', async () => {
  const singleConnectionPool = createDatabase(server.databaseUrl, 1, server.logger);
  onTestFinished(() => singleConnectionPool.destroy());
  const { finishConfirmation } = await startStalledConfirmation(singleConnectionPool);

  // If the capture held the connection, this query would run only after the capture has timed out.
  await sql`select 1`.execute(singleConnectionPool);

  expect(await finishConfirmation()).toMatchObject({ status: 'confirmed' });
});

test('reconciliation leaves a capture that is still in progress', async () => {
  const { booking, finishConfirmation } = await startStalledConfirmation();
  onTestFinished(finishConfirmation);

  await server.runJobs();

  expect(await findOperation(server.database, booking.id)).toMatchObject({ kind: 'capture' });
});

test('a decline waits for a capture that is still in progress', async () => {
  const fixture = await startStalledConfirmation();
  const { decline } = await startWaitingDecline(fixture.input);

  await Promise.all([decline, fixture.finishConfirmation()]);

  expect(await getPaymentState(server, fixture)).toEqual({ status: 'confirmed', ...CAPTURED_ONCE });
});

describe('a capture that outlasts its lease', () => {
  async function startConfirmationWithExpiredLease() {
    const fixture = await startStalledConfirmation();
    await sql`update payment_operations set lease_expires_at = now()`.execute(server.database);
    return fixture;
  }

  test('confirms the booking although reconciliation dropped it', async () => {
    const fixture = await startConfirmationWithExpiredLease();
    await server.runJobs();

    await fixture.finishConfirmation();

    expect(await getPaymentState(server, fixture)).toEqual({ status: 'confirmed', ...CAPTURED_ONCE });
  });

  test('charges nothing for a request that was declined meanwhile', async () => {
    const fixture = await startConfirmationWithExpiredLease();
    await declineBooking(server, fixture.input);

    await fixture.finishConfirmation();

    expect(await getPaymentState(server, fixture)).toEqual({ status: 'declined', ...VOIDED_ONCE });
  });
});
