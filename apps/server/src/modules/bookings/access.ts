import type { ErrorCode } from '@eightcount/contracts/errors';
import {
  getBookingActions,
  type BookingAction,
  type DisabledReason,
} from '@eightcount/domain/bookingActions';
import type { Role } from '@eightcount/domain/roles';
import { ApiError, throwNotFound } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';
import { getBookingRow, type BookingRow } from './queries.ts';

/** The input of a use case in which one party acts on a booking. */
export interface BookingInput {
  actorId: string;
  bookingId: string;
}

export type BookingParticipants = Pick<BookingRow, 'id' | 'dancerId' | 'instructorId'>;

const ERROR_CODE_BY_REASON: Record<DisabledReason, ErrorCode> = {
  wrong_role: 'forbidden',
  wrong_status: 'invalid_transition',
  request_expired: 'invalid_transition',
  payment_renewal_required: 'invalid_transition',
  lesson_started: 'invalid_transition',
  lesson_not_started: 'invalid_transition',
  reschedule_pending: 'invalid_transition',
  reschedule_limit_reached: 'reschedule_limit_reached',
  reschedule_window_closed: 'reschedule_window_closed',
  join_window_not_open: 'join_window_closed',
  join_window_closed: 'join_window_closed',
  review_exists: 'review_exists',
};

/** Throws `not_found` if `userId` is not a party to `booking`. */
export function getParticipantRole(booking: BookingParticipants, userId: string): Role {
  if (userId === booking.dancerId) return 'dancer';
  if (userId === booking.instructorId) return 'instructor';
  return throwNotFound('Booking', booking.id);
}

/** Reads the booking without a lock, with the actor's role in it. */
export async function getBookingAsParticipant(
  database: Database,
  { actorId, bookingId }: BookingInput,
): Promise<{ booking: BookingRow; role: Role }> {
  const booking = await getBookingRow(database, bookingId);
  return { booking, role: getParticipantRole(booking, actorId) };
}

export function assertActionAllowed(booking: BookingRow, action: BookingAction, role: Role, now: Date): void {
  const state = getBookingActions(booking, role, now)[action];
  if (state === 'enabled') return;
  throw new ApiError(
    ERROR_CODE_BY_REASON[state],
    `Action ${action} by the ${role} of ${booking.status} booking ${booking.id} is refused: ${state}`,
  );
}
