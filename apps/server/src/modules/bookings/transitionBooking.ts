import type { Booking } from '@eightcount/contracts/bookings';
import { isRequestOverdue } from '@eightcount/domain/bookingDeadlines';
import { isTransitionLegal, type BookingTransition } from '@eightcount/domain/bookingTransitions';
import type { Role } from '@eightcount/domain/roles';
import { ApiError, isApiError } from '../../ApiError.ts';
import type { Transaction } from '../../db/database.ts';
import type { PaymentOperationKind } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { throwPaymentFailed } from '../payments/callGateway.ts';
import {
  findOperation,
  insertOperation,
  sendOperation,
  type OperationOutcome,
} from '../payments/operations.ts';
import { getBookingAsParticipant, type BookingInput } from './access.ts';
import { applyTransition, type TransitionRequest } from './applyTransition.ts';
import { changeSettledBooking } from './changeSettledBooking.ts';
import { getBooking } from './getBooking.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';
import type { BookingRow } from './queries.ts';
import { resumePayment, settlePayment } from './settlePayment.ts';

/** The gateway call that must be applied before a transition is written, or null if it needs none. */
type PlannedCall = PaymentOperationKind | null | Promise<PaymentOperationKind | null>;

/** Checks the transition against the locked booking, and throws to refuse it. */
type PlanTransition = (booking: BookingRow, transaction: Transaction) => PlannedCall;

async function startTransition(
  dependencies: Dependencies,
  request: TransitionRequest,
  planTransition: PlanTransition,
): Promise<OperationOutcome> {
  const plan = await changeSettledBooking(dependencies, request.bookingId, async (transaction, booking) => {
    const { paymentAuthId: paymentId, paymentStatus } = booking;
    const kind = await planTransition(booking, transaction);
    if (!kind) {
      await applyTransition(dependencies, transaction, booking, { ...request, paymentStatus });
      return { booking };
    }
    // The operation is committed before the call, so that a timeout or a crash can be reconciled.
    const createdAt = dependencies.clock.now();
    return {
      booking,
      operation: await insertOperation(transaction, { ...request, kind, paymentId, createdAt }),
    };
  });
  if (plan.operation) {
    return settlePayment(dependencies, plan.operation, await sendOperation(dependencies, plan.operation));
  }

  await publishBookingChanged(dependencies.pubSub, plan.booking);
  return 'applied';
}

/**
 * Makes a transition together with its gateway call, or throws `payment_failed`.
 * A retry resumes the actor's unfinished attempt, on that attempt's terms.
 */
export async function transitionBooking(
  dependencies: Dependencies,
  request: TransitionRequest,
  planTransition: PlanTransition,
): Promise<void> {
  const operation = await findOperation(dependencies.database, request.bookingId);
  const isRetry = operation?.transition === request.transition && operation.actorRole === request.actorRole;
  const outcome = isRetry
    ? await resumePayment(dependencies, operation)
    : await startTransition(dependencies, request, planTransition);

  if (outcome === 'dropped') return transitionBooking(dependencies, request, planTransition);
  if (outcome !== 'applied') throwPaymentFailed(request.bookingId);
}

/** Like `transitionBooking`, for a job or the operator. Does nothing if the booking's status no longer allows `transition`. */
export async function transitionAsSystem(
  dependencies: Dependencies,
  bookingId: string,
  transition: BookingTransition,
  planCall: (booking: BookingRow) => PlannedCall,
): Promise<void> {
  try {
    await transitionBooking(dependencies, { bookingId, transition, actorRole: null }, (booking) => {
      if (isTransitionLegal(booking.status, transition)) return planCall(booking);
      throw new ApiError('invalid_transition', `Booking ${bookingId} is already ${booking.status}`);
    });
  } catch (error) {
    if (!isApiError(error, 'invalid_transition')) throw error;
  }
}

export function expireRequest(dependencies: Dependencies, bookingId: string): Promise<void> {
  return transitionAsSystem(dependencies, bookingId, 'expire', () => 'void');
}

/**
 * Like `transitionBooking`, for one of the two parties. Returns the booking after the transition.
 * An overdue request is expired first, without waiting for the job.
 */
export async function transitionAsParticipant(
  dependencies: Dependencies,
  input: BookingInput,
  transition: BookingTransition,
  planTransition: (booking: BookingRow, role: Role, transaction: Transaction) => PlannedCall,
): Promise<Booking> {
  const { bookingId } = input;
  const { booking, role } = await getBookingAsParticipant(dependencies.database, input);
  if (isRequestOverdue(booking, dependencies.clock.now())) await expireRequest(dependencies, bookingId);

  await transitionBooking(
    dependencies,
    { bookingId, transition, actorRole: role },
    (lockedBooking, transaction) => planTransition(lockedBooking, role, transaction),
  );
  return getBooking(dependencies, input);
}
