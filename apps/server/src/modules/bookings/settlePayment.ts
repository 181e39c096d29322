import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  deleteOperation,
  findOperation,
  type OperationOutcome,
  type OperationResult,
  type PaymentOperation,
} from '../payments/operations.ts';
import { applyTransition } from './applyTransition.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';
import { lockBooking, updateBooking, type BookingRow } from './queries.ts';
import { recordBookingEvent } from './recordBookingEvent.ts';

/** An operation stays recorded while its outcome is unknown, and a void or refund until it is applied. */
async function writeResult(
  dependencies: Dependencies,
  transaction: Transaction,
  booking: BookingRow,
  operation: PaymentOperation & OperationResult,
): Promise<void> {
  const isFinal =
    operation.kind === 'capture' ? operation.outcome !== 'unknown' : operation.outcome === 'applied';
  if (!isFinal) return;

  await deleteOperation(transaction, operation.id);
  if (operation.outcome === 'applied') await applyTransition(dependencies, transaction, booking, operation);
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

/** Gets the result of a recorded operation from the gateway and writes it to the booking, under the booking's lock. */
export async function settlePayment(
  dependencies: Dependencies,
  operation: PaymentOperation,
  getResult: (dependencies: Dependencies, operation: PaymentOperation) => Promise<OperationResult>,
): Promise<OperationOutcome> {
  const settlement = await dependencies.database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, operation.bookingId);
    const isAlreadySettled = (await findOperation(transaction, booking.id))?.id !== operation.id;
    if (isAlreadySettled) return { booking, outcome: getSettledOutcome(operation, booking) };

    const result = await getResult(dependencies, operation);
    await writeResult(dependencies, transaction, booking, { ...operation, ...result });
    return { booking, outcome: result.outcome };
  });
  await publishBookingChanged(dependencies.pubSub, settlement.booking);
  return settlement.outcome;
}
