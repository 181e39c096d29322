import type { Booking } from '@eightcount/contracts/bookings';
import { BOOKING_TRANSITIONS } from '@eightcount/domain/bookingTransitions';
import type { Role } from '@eightcount/domain/roles';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { throwPaymentFailed } from '../payments/callGateway.ts';
import { findOperation, insertOperation, resumeOperation, sendOperation } from '../payments/operations.ts';
import { getParticipantRole, type BookingInput } from './access.ts';
import { applyTransition, type TransitionPlan } from './applyTransition.ts';
import { getBooking } from './getBooking.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';
import { getBookingRow, lockBooking, type BookingRow } from './queries.ts';
import { settlePayment } from './settlePayment.ts';

/** Runs `change` in a transaction that holds the booking's lock, after settling any unfinished payment operation. */
export async function changeSettledBooking<Result>(
  dependencies: Dependencies,
  bookingId: string,
  change: (transaction: Transaction, booking: BookingRow) => Promise<Result>,
): Promise<Result> {
  const { database, pubSub } = dependencies;
  const attempt = await database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const unfinishedOperation = await findOperation(transaction, bookingId);
    return unfinishedOperation
      ? { unfinishedOperation }
      : { booking, result: await change(transaction, booking) };
  });
  if (attempt.booking) {
    await publishBookingChanged(pubSub, attempt.booking);
    return attempt.result;
  }

  await settlePayment(dependencies, attempt.unfinishedOperation, resumeOperation);
  const isStillUnfinished = (await findOperation(database, bookingId))?.id === attempt.unfinishedOperation.id;
  return isStillUnfinished
    ? throwPaymentFailed(bookingId)
    : changeSettledBooking(dependencies, bookingId, change);
}

/**
 * Makes the transition that `planTransition` returns for the locked booking; it throws to refuse.
 * The gateway call is committed as an operation first, so that a timeout or a crash can be reconciled.
 */
export async function transitionBooking(
  dependencies: Dependencies,
  bookingId: string,
  planTransition: (booking: BookingRow) => TransitionPlan,
): Promise<void> {
  const operation = await changeSettledBooking(dependencies, bookingId, async (transaction, booking) => {
    const { kind, ...plan } = planTransition(booking);
    if (kind) {
      return insertOperation(transaction, {
        ...plan,
        kind,
        bookingId,
        paymentId: booking.paymentAuthId,
        createdAt: dependencies.clock.now(),
      });
    }
    await applyTransition(dependencies, transaction, booking, { ...plan, kind });
    return undefined;
  });
  if (!operation) return;

  await settlePayment(dependencies, operation, sendOperation);
  const { status } = await getBookingRow(dependencies.database, bookingId);
  if (status !== BOOKING_TRANSITIONS[operation.transition].to) throwPaymentFailed(bookingId);
}

/** Like `transitionBooking`, for one of the two parties. Returns the booking after the transition. */
export async function transitionAsParticipant(
  dependencies: Dependencies,
  input: BookingInput,
  planTransition: (booking: BookingRow, role: Role) => Omit<TransitionPlan, 'actorRole'>,
): Promise<Booking> {
  const actorRole = getParticipantRole(
    await getBookingRow(dependencies.database, input.bookingId),
    input.actorId,
  );
  await transitionBooking(dependencies, input.bookingId, (booking) => ({
    ...planTransition(booking, actorRole),
    actorRole,
  }));
  return getBooking(dependencies, input);
}
