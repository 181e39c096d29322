import { idSchema, type Page } from '@eightcount/contracts/primitives';
import type { PublicUser } from '@eightcount/contracts/users';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';
import { createPage, PAGE_LIMIT, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getPhotoUrl } from './photos.ts';
import { getUser } from './queries.ts';

interface BlockInput {
  actorId: string;
  userId: string;
}

const sortKeySchema = z.tuple([idSchema]);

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

export async function blockUser({ database }: Dependencies, { actorId, userId }: BlockInput): Promise<void> {
  if (userId === actorId) throw new ApiError('forbidden', `User ${actorId} cannot block themselves`);
  const blockedUser = await getUser(database, userId);
  await database
    .insertInto('blocks')
    .values({ blockerId: actorId, blockedId: blockedUser.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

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

export async function listBlockedUsers(
  { database }: Dependencies,
  { actorId, cursor }: { actorId: string; cursor?: string },
): Promise<Page<PublicUser>> {
  let query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.displayName', 'users.photoId'])
    .where('blocks.blockerId', '=', actorId)
    .orderBy('blocks.blockedId')
    .limit(PAGE_LIMIT);
  if (cursor) query = query.where('blocks.blockedId', '>', parseCursor(cursor, sortKeySchema)[0]);

  const rows = await query.execute();
  return createPage(
    rows.map(({ id, displayName, photoId }) => ({ id, displayName, photoUrl: getPhotoUrl(photoId) })),
    (user) => [user.id],
  );
}
