import { sql, type Selectable } from 'kysely';
import { ApiError, throwNotFound } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import type { Reschedules } from '../../db/schema.ts';

type RescheduleRow = Selectable<Reschedules>;

/** The input of a use case in which one party answers a proposal. */
export interface RescheduleInput {
  actorId: string;
  rescheduleId: string;
}

/** Throws `not_found` unless `actorId` is a party to the proposal's booking. */
export async function getReschedule(
  database: Database,
  { actorId, rescheduleId }: RescheduleInput,
): Promise<RescheduleRow> {
  const row = await database
    .selectFrom('reschedules')
    .innerJoin('bookings', 'bookings.id', 'reschedules.bookingId')
    .selectAll('reschedules')
    .where('reschedules.id', '=', rescheduleId)
    .where((eb) => eb.or({ dancerId: actorId, instructorId: actorId }))
    .executeTakeFirst();
  return row ?? throwNotFound('Reschedule', rescheduleId);
}

export function findPendingReschedule(
  database: Database,
  bookingId: string,
): Promise<RescheduleRow | undefined> {
  return database
    .selectFrom('reschedules')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .where('status', '=', sql.lit('pending'))
    .executeTakeFirst();
}

/** The caller holds the booking's lock. */
export async function assertReschedulePending(
  transaction: Transaction,
  { id, bookingId }: RescheduleRow,
): Promise<void> {
  const pendingReschedule = await findPendingReschedule(transaction, bookingId);
  if (pendingReschedule?.id !== id) {
    throw new ApiError('invalid_transition', `Reschedule ${id} is not pending`);
  }
}

export async function closePendingReschedule(
  transaction: Transaction,
  bookingId: string,
  status: 'accepted' | 'rejected',
): Promise<void> {
  await transaction
    .updateTable('reschedules')
    .set({ status })
    .where('bookingId', '=', bookingId)
    .where('status', '=', sql.lit('pending'))
    .execute();
}
