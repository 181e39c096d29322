import { idSchema, type Page } from '@eightcount/contracts/primitives';
import type { PublicUser } from '@eightcount/contracts/users';
import { z } from 'zod';
import { ApiError } from '../../ApiError.ts';
import type { Database } from '../../db/database.ts';
import { createPage, PAGE_SIZE, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getPhotoUrl } from './photos.ts';
import { getUser } from './queries.ts';

interface BlockInput {
  actorId: string;
  userId: string;
}

const sortKeySchema = z.tuple([idSchema]);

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
    .limit(PAGE_SIZE + 1);
  if (cursor) query = query.where('blocks.blockedId', '>', parseCursor(cursor, sortKeySchema)[0]);

  const rows = await query.execute();
  return createPage(
    rows.map(({ id, displayName, photoId }) => ({ id, displayName, photoUrl: getPhotoUrl(photoId) })),
    (user) => [user.id],
  );
}
