import {
  BOOKING_TRANSITIONS,
  isTransitionLegal,
  type BookingTransition,
  type PaymentStatus,
} from '@eightcount/domain/bookingTransitions';
import type { Role } from '@eightcount/domain/roles';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { updateBooking, type BookingRow } from './queries.ts';
import { recordBookingEvent } from './recordBookingEvent.ts';
import { closePendingReschedule } from './rescheduleQueries.ts';

export interface TransitionRequest {
  bookingId: string;
  transition: BookingTransition;
  /** Null for a job or the operator. */
  actorRole: Role | null;
}

/** Writes a transition of the locked `booking`, once the gateway has brought its payment to `paymentStatus`. */
export async function applyTransition(
  dependencies: Dependencies,
  transaction: Transaction,
  booking: BookingRow,
  { transition, actorRole, paymentStatus }: TransitionRequest & { paymentStatus: PaymentStatus },
): Promise<void> {
  if (!isTransitionLegal(booking.status, transition)) {
    throw new Error(`Transition ${transition} is illegal for ${booking.status} booking ${booking.id}`);
  }

  await updateBooking(transaction, booking.id, {
    status: BOOKING_TRANSITIONS[transition].to ?? booking.status,
    paymentStatus,
    paymentRenewalRequired: false,
    videoSessionName: transition === 'confirm' ? `lesson-${randomUUID()}` : booking.videoSessionName,
  });
  // Only a confirmed booking has a proposal, and each of its transitions ends it.
  if (booking.hasPendingReschedule) await closePendingReschedule(transaction, booking.id, 'rejected');
  await recordBookingEvent(dependencies, transaction, booking, { type: transition, actorRole });
}
