import { addMs, MINUTE_MS } from '@eightcount/domain/durations';
import type { Dependencies } from '../../dependencies.ts';
import { endAttendancesSeenBefore } from '../bookings/attendances.ts';
import { publishRoomChanged } from './roomTopic.ts';

/** An open socket renews its attendance several times within this period. */
const ATTENDANCE_TIMEOUT_MS = MINUTE_MS;

/** Ends the attendances of a crashed instance, and deletes the signals and members that no socket will read. */
export async function cleanUpCalls({ database, clock, pubSub }: Dependencies): Promise<void> {
  const bookingIds = await endAttendancesSeenBefore(database, addMs(clock.now(), -ATTENDANCE_TIMEOUT_MS));
  for (const bookingId of bookingIds) await publishRoomChanged(pubSub, bookingId);

  await database
    .deleteFrom('callSignals')
    .using('attendances')
    .whereRef('attendances.id', '=', 'callSignals.recipientId')
    .where('attendances.leftAt', 'is not', null)
    .execute();
  await database
    .deleteFrom('callMembers')
    .using('bookings')
    .whereRef('bookings.id', '=', 'callMembers.bookingId')
    .where('bookings.status', '!=', 'confirmed')
    .execute();
}
