import type { Dependencies } from '../../dependencies.ts';
import type { BlockInput } from './blocks.ts';

export async function unblockUser(
  { database }: Dependencies,
  { actorId, userId }: BlockInput,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blockerId', '=', actorId)
    .where('blockedId', '=', userId)
    .execute();
}
