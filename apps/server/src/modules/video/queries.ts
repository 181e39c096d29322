import type { Peer, Signal } from '@eightcount/contracts/signaling';
import type { Role } from '@eightcount/domain/roles';
import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../db/database.ts';
import type { CallMembers } from '../../db/schema.ts';

export function findCallMember(
  database: Database,
  bookingId: string,
  role: Role,
): Promise<(Peer & { sessionId: string }) | undefined> {
  return database
    .selectFrom('callMembers')
    .innerJoin('attendances', 'attendances.id', 'callMembers.attendanceId')
    .select(['clientId', 'sessionId', 'attendanceId'])
    .select((eb) => eb('leftAt', 'is', null).$castTo<boolean>().as('isPresent'))
    .where('callMembers.bookingId', '=', bookingId)
    .where('callMembers.role', '=', role)
    .executeTakeFirst();
}

export async function saveCallMember(
  transaction: Transaction,
  member: Insertable<CallMembers>,
): Promise<void> {
  await transaction
    .insertInto('callMembers')
    .values(member)
    .onConflict((conflict) => conflict.columns(['bookingId', 'role']).doUpdateSet(member))
    .execute();
}

/** Does nothing if another socket has replaced `attendanceId`. */
export async function deleteCallMember(
  database: Database,
  bookingId: string,
  attendanceId: string,
): Promise<void> {
  await database
    .deleteFrom('callMembers')
    .where('bookingId', '=', bookingId)
    .where('attendanceId', '=', attendanceId)
    .execute();
}

export async function insertSignal(
  database: Database,
  { senderId, recipientId, signal }: { senderId: string; recipientId: string; signal: Signal },
): Promise<void> {
  await database
    .insertInto('callSignals')
    .values({ senderId, recipientId, payload: JSON.stringify(signal) })
    .execute();
}

/** Deletes the signals addressed to `recipientId`, and returns them in the order in which they were sent. */
export async function dequeueSignals(
  database: Database,
  recipientId: string,
): Promise<{ senderId: string; signal: Signal }[]> {
  const rows = await database
    .deleteFrom('callSignals')
    .where('recipientId', '=', recipientId)
    .returningAll()
    .execute();
  return rows
    .toSorted((left, right) => left.id - right.id)
    .map(({ senderId, payload }) => ({ senderId, signal: JSON.parse(payload) as Signal }));
}
