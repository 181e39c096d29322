import type { Page } from '@eightcount/contracts/primitives';
import type { Blackout } from '@eightcount/domain/slots';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { createSinglePage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findInstructorProfile } from '../instructors/queries.ts';
import { listBlackoutsFrom } from './queries.ts';

export async function listBlackouts(
  { database, clock }: Dependencies,
  { actorId }: { actorId: string },
): Promise<Page<Blackout>> {
  const profile = await findInstructorProfile(database, actorId);
  if (!profile) return createSinglePage([]);

  const today = toLocalDateTime(clock.now(), profile.timeZone).date;
  return createSinglePage(await listBlackoutsFrom(database, actorId, today));
}
