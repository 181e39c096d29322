import type { LocalDate } from '@eightcount/domain/localDates';
import type { Blackout } from '@eightcount/domain/slots';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import type { Dependencies } from '../../dependencies.ts';
import { getInstructorProfile } from '../instructors/queries.ts';

interface BlackoutInput {
  actorId: string;
  date: LocalDate;
}

export async function listBlackouts(
  { database, clock }: Dependencies,
  { actorId }: { actorId: string },
): Promise<Blackout[]> {
  const { timeZone } = await getInstructorProfile(database, actorId);
  return database
    .selectFrom('blackouts')
    .select(['date', 'startLocal', 'endLocal'])
    .where('instructorId', '=', actorId)
    .where('date', '>=', toLocalDateTime(clock.now(), timeZone).date)
    .orderBy('date')
    .orderBy('startLocal')
    .execute();
}

export async function saveBlackout(
  { database }: Dependencies,
  { actorId, date }: BlackoutInput,
): Promise<void> {
  await getInstructorProfile(database, actorId);
  await database
    .insertInto('blackouts')
    .values({ instructorId: actorId, date })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlackout(
  { database }: Dependencies,
  { actorId, date }: BlackoutInput,
): Promise<void> {
  await database
    .deleteFrom('blackouts')
    .where('instructorId', '=', actorId)
    .where('date', '=', date)
    .execute();
}
