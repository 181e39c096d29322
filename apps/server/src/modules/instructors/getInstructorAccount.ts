import type { InstructorAccount } from '@eightcount/contracts/instructors';
import type { Dependencies } from '../../dependencies.ts';
import { findInstructorProfile, findPayoutAccount } from './queries.ts';

export async function getInstructorAccount(
  { database }: Dependencies,
  { actorId }: { actorId: string },
): Promise<InstructorAccount> {
  const [profile = null, payoutAccount = null] = await Promise.all([
    findInstructorProfile(database, actorId),
    findPayoutAccount(database, actorId),
  ]);
  return { profile, payoutAccount };
}
