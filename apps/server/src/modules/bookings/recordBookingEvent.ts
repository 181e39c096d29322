import type { BookingNotificationType } from '@eightcount/contracts/pushPayloads';
import { ROLES, type Role } from '@eightcount/domain/roles';
import type { Insertable } from 'kysely';
import type { Transaction } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { BookingEvents, BookingEventType } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueNotification } from '../notifications/enqueueNotification.ts';
import type { BookingParticipants } from './access.ts';

interface NewBookingEvent {
  type: BookingEventType;
  /** Null for a job or the operator. */
  actorRole: Role | null;
  newStartUtc?: Date;
}

const NOTIFICATION_TYPE_BY_EVENT_TYPE: Record<BookingEventType, BookingNotificationType | null> = {
  request: 'booking_requested',
  confirm: 'booking_confirmed',
  decline: 'booking_declined',
  expire: 'booking_expired',
  cancel: 'booking_cancelled',
  claimNoShow: 'booking_cancelled',
  complete: null,
  refund: 'booking_refunded',
  requirePaymentRenewal: 'payment_renewal_required',
  renewPayment: 'payment_renewed',
  proposeReschedule: 'reschedule_proposed',
  acceptReschedule: 'reschedule_accepted',
  rejectReschedule: 'reschedule_rejected',
  withdrawReschedule: 'reschedule_rejected',
  expireReschedule: 'reschedule_rejected',
};

const insertEvent = precompileQuery((database, row: Placeholders<Insertable<BookingEvents>>) =>
  database.insertInto('bookingEvents').values(row),
);

/** Adds `event` to the booking's timeline, and notifies each party other than the actor. */
export async function recordBookingEvent(
  { clock, jobQueue }: Dependencies,
  transaction: Transaction,
  booking: BookingParticipants,
  event: NewBookingEvent,
): Promise<void> {
  const bookingId = booking.id;
  await insertEvent(transaction, { ...event, bookingId, occurredAt: clock.now() });

  const type = NOTIFICATION_TYPE_BY_EVENT_TYPE[event.type];
  if (!type) return;
  for (const role of ROLES.filter((candidate) => candidate !== event.actorRole)) {
    await enqueueNotification(jobQueue, transaction, { userId: booking[`${role}Id`], type, bookingId });
  }
}
