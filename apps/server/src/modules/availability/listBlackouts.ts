import type { Blackout } from '@eightcount/domain/slots';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import type { Dependencies } from '../../dependencies.ts';
import { findInstructorProfile } from '../instructors/queries.ts';
import { listBlackoutsFrom } from './queries.ts';

export async function listBlackouts(
  { database, clock }: Dependencies,
  { actorId }: { actorId: string },
): Promise<Blackout[]> {
  const profile = await findInstructorProfile(database, actorId);
  if (!profile) return [];
  return listBlackoutsFrom(database, actorId, toLocalDateTime(clock.now(), profile.timeZone).date);
}
