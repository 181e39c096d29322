import { sql, type Expression, type RawBuilder } from 'kysely';
import { ApiError } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';

export interface BlockInput {
  actorId: string;
  userId: string;
}

type UserId = Expression<string> | string;

/** Whether either user has blocked the other. */
export function isBlockedBetween(userId: UserId, otherUserId: UserId): RawBuilder<boolean> {
  return sql`exists (
    select from blocks where (blocker_id, blocked_id) in ((${userId}, ${otherUserId}), (${otherUserId}, ${userId}))
  )`;
}

export function throwBlocked(userId: string, otherUserId: string): never {
  throw new ApiError('blocked', `A block exists between users ${userId} and ${otherUserId}`);
}

export async function assertNotBlocked(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const { isBlocked } = await database
    .selectNoFrom(isBlockedBetween(userId, otherUserId).as('isBlocked'))
    .executeTakeFirstOrThrow();
  if (isBlocked) throwBlocked(userId, otherUserId);
}
