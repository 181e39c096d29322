import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { throwPaymentFailed } from '../payments/callGateway.ts';
import { findOperation, isOperationSettled } from '../payments/operations.ts';
import { lockBooking, type BookingRow } from './queries.ts';
import { resumePayment } from './settlePayment.ts';

/**
 * Runs `change` in a transaction that holds the booking's lock, after settling any unfinished payment operation.
 * Throws `payment_failed` if the gateway still fails that operation.
 */
export async function changeSettledBooking<Result>(
  dependencies: Dependencies,
  bookingId: string,
  change: (transaction: Transaction, booking: BookingRow) => Promise<Result>,
): Promise<Result> {
  const { database } = dependencies;
  const attempt = await database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const unfinishedOperation = await findOperation(transaction, bookingId);
    return unfinishedOperation ? { unfinishedOperation } : { result: await change(transaction, booking) };
  });
  if (!attempt.unfinishedOperation) return attempt.result;

  await resumePayment(dependencies, attempt.unfinishedOperation);
  if (!(await isOperationSettled(database, attempt.unfinishedOperation))) throwPaymentFailed(bookingId);
  return changeSettledBooking(dependencies, bookingId, change);
}
