import { setTimeout as sleep } from 'node:timers/promises';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  acquireLease,
  deleteOperation,
  isOperationSettled,
  LEASE_DURATION_MS,
  lookUpCapture,
  releaseLease,
  sendOperation,
  type OperationOutcome,
  type OperationResult,
  type PaymentOperation,
} from '../payments/operations.ts';
import { applyTransition } from './applyTransition.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';
import { getBookingRow, lockBooking, updateBooking, type BookingRow } from './queries.ts';
import { recordBookingEvent } from './recordBookingEvent.ts';

const LEASE_POLL_INTERVAL_MS = 50;

/** An operation stays recorded while its outcome is unknown, and a void or refund until it is applied. */
async function writeResult(
  dependencies: Dependencies,
  transaction: Transaction,
  booking: BookingRow,
  operation: PaymentOperation & OperationResult,
): Promise<void> {
  const isFinal =
    operation.kind === 'capture' ? operation.outcome !== 'unknown' : operation.outcome === 'applied';
  if (!isFinal) return releaseLease(transaction, operation.id);

  await deleteOperation(transaction, operation.id);
  if (operation.outcome === 'applied') await applyTransition(dependencies, transaction, booking, operation);
  if (operation.outcome === 'dropped') {
    await updateBooking(transaction, booking.id, { captureDroppedAt: dependencies.clock.now() });
  }
  if (operation.outcome === 'declined') {
    await updateBooking(transaction, booking.id, { paymentRenewalRequired: true });
    await recordBookingEvent(dependencies, transaction, booking, {
      type: 'requirePaymentRenewal',
      actorRole: 'instructor',
    });
  }
}

/** Returns the outcome of an operation that a concurrent caller has settled. */
function getSettledOutcome(operation: PaymentOperation, booking: BookingRow): OperationOutcome {
  return operation.kind === 'capture' && booking.status !== 'confirmed' ? 'dropped' : 'applied';
}

/** Writes the gateway's `result` for a recorded operation to its booking, and ends the caller's lease. */
export async function settlePayment(
  dependencies: Dependencies,
  operation: PaymentOperation,
  result: OperationResult,
): Promise<OperationOutcome> {
  const settlement = await dependencies.database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, operation.bookingId);
    // The lease may have expired during the call.
    if (await isOperationSettled(transaction, operation)) {
      return { booking, outcome: getSettledOutcome(operation, booking) };
    }
    await writeResult(dependencies, transaction, booking, { ...operation, ...result });
    return { booking, outcome: result.outcome };
  });
  await publishBookingChanged(dependencies.pubSub, settlement.booking);
  return settlement.outcome;
}

/**
 * Settles an operation that another caller recorded, after waiting for its lease.
 * A void or refund is sent again; a capture is only looked up.
 */
export async function resumePayment(
  dependencies: Dependencies,
  operation: PaymentOperation,
): Promise<OperationOutcome> {
  const { database } = dependencies;
  const deadlineMs = performance.now() + LEASE_DURATION_MS;
  while (!(await acquireLease(database, operation.id))) {
    if (await isOperationSettled(database, operation)) {
      return getSettledOutcome(operation, await getBookingRow(database, operation.bookingId));
    }
    if (performance.now() > deadlineMs) return 'unknown';
    await sleep(LEASE_POLL_INTERVAL_MS);
  }

  const getResult = operation.kind === 'capture' ? lookUpCapture : sendOperation;
  return settlePayment(dependencies, operation, await getResult(dependencies, operation));
}
