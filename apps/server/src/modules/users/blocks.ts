import { ApiError } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';

export async function assertNotBlocked(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const block = await database
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockerId', 'in', [userId, otherUserId])
    .where('blockedId', 'in', [userId, otherUserId])
    .executeTakeFirst();
  if (block) throw new ApiError('blocked', `A block exists between users ${userId} and ${otherUserId}`);
}
