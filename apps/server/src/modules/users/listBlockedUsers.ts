import { idSchema, type Page } from '@eightcount/contracts/primitives';
import type { PublicUser } from '@eightcount/contracts/users';
import { z } from 'zod';
import { createPage, PAGE_LIMIT, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getPhotoUrl } from './photos.ts';

const sortKeySchema = z.tuple([idSchema]);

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
