import type { InstructorAccount } from '@eightcount/contracts/instructors';
import type { Dependencies } from '../../dependencies.ts';
import { findInstructorProfile, findPayoutAccount } from './queries.ts';

export async function getInstructorAccount(
  { database }: Dependencies,
  { actorId }: { actorId: string },
): Promise<InstructorAccount> {
  return {
    profile: (await findInstructorProfile(database, actorId)) ?? null,
    payoutAccount: (await findPayoutAccount(database, actorId)) ?? null,
  };
}
