import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { BlockInput } from './blocks.ts';
import { getUser } from './queries.ts';

export async function blockUser({ database }: Dependencies, { actorId, userId }: BlockInput): Promise<void> {
  if (userId === actorId) throw new ApiError('forbidden', `User ${actorId} cannot block themselves`);
  const blockedUser = await getUser(database, userId);
  await database
    .insertInto('blocks')
    .values({ blockerId: actorId, blockedId: blockedUser.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
