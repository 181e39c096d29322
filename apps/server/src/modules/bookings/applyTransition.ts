import type { BookingNotificationType } from '@eightcount/contracts/pushPayloads';
import {
  BOOKING_TRANSITIONS,
  isTransitionLegal,
  type BookingTransition,
  type PaymentStatus,
} from '@eightcount/domain/bookingTransitions';
import { ROLES, type Role } from '@eightcount/domain/roles';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/database.ts';
import type { PaymentOperationKind } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueNotification } from '../notifications/enqueueNotification.ts';
import { insertBookingEvent, updateBooking, type BookingRow } from './queries.ts';

export interface TransitionPlan {
  transition: BookingTransition;
  /** Null for a job or the operator. */
  actorRole: Role | null;
  /** The gateway call that must be applied first, if any. */
  kind: PaymentOperationKind | null;
}

const PAYMENT_STATUS_BY_KIND: Record<PaymentOperationKind, PaymentStatus> = {
  capture: 'captured',
  void: 'voided',
  refund: 'refunded',
};

const NOTIFICATION_TYPE_BY_TRANSITION: Record<BookingTransition, BookingNotificationType | null> = {
  confirm: 'booking_confirmed',
  decline: 'booking_declined',
  expire: 'booking_expired',
  cancel: 'booking_cancelled',
  claimNoShow: 'booking_cancelled',
  complete: null,
};

/** Writes a transition whose gateway call is applied, and notifies each party other than the actor. */
export async function applyTransition(
  { clock, jobQueue }: Dependencies,
  transaction: Transaction,
  booking: BookingRow,
  { transition, actorRole, kind }: TransitionPlan,
): Promise<void> {
  const bookingId = booking.id;
  if (!isTransitionLegal(booking.status, transition)) {
    throw new Error(`Transition ${transition} is illegal for ${booking.status} booking ${bookingId}`);
  }

  await updateBooking(transaction, bookingId, {
    status: BOOKING_TRANSITIONS[transition].to,
    paymentStatus: kind ? PAYMENT_STATUS_BY_KIND[kind] : booking.paymentStatus,
    paymentRenewalRequired: false,
    videoSessionName: transition === 'confirm' ? `lesson-${randomUUID()}` : booking.videoSessionName,
  });
  await insertBookingEvent(transaction, { bookingId, type: transition, actorRole, occurredAt: clock.now() });

  const type = NOTIFICATION_TYPE_BY_TRANSITION[transition];
  if (!type) return;
  for (const role of ROLES.filter((candidate) => candidate !== actorRole)) {
    await enqueueNotification(jobQueue, transaction, { userId: booking[`${role}Id`], type, bookingId });
  }
}
