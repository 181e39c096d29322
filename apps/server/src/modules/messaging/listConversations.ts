import type { ConversationListQuery, ConversationPage } from '@eightcount/contracts/messaging';
import { idSchema, instantSchema } from '@eightcount/contracts/primitives';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { createPage, PAGE_SIZE, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadConversations } from './conversationResponses.ts';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

async function countUnreadMessages(database: Database, userId: string): Promise<number> {
  const { unreadCount } = await database
    .selectFrom('conversationMembers')
    .select((eb) => eb.fn.sum<number | null>('unreadCount').as('unreadCount'))
    .where('userId', '=', userId)
    .where('unreadCount', '>', sql.lit(0))
    .executeTakeFirstOrThrow();
  return unreadCount ?? 0;
}

export async function listConversations(
  { database, clock }: Dependencies,
  { actorId, query: searchText, cursor }: ConversationListQuery & { actorId: string },
): Promise<ConversationPage> {
  let query = database
    .selectFrom('conversationMembers')
    .where('conversationMembers.userId', '=', actorId)
    .where('conversationMembers.lastMessageAt', 'is not', null)
    .orderBy('conversationMembers.lastMessageAt', 'desc')
    .orderBy('conversationMembers.conversationId', 'desc')
    .limit(PAGE_SIZE + 1);
  if (searchText) {
    query = query.where('conversationMembers.otherUserId', 'in', (eb) =>
      eb
        .selectFrom('users')
        .select('users.id')
        .where(sql<boolean>`strpos(lower(unaccent(users.display_name)), lower(unaccent(${searchText}))) > 0`),
    );
  }
  if (cursor) {
    const [lastMessageAt, id] = parseCursor(cursor, sortKeySchema);
    query = query.where((eb) =>
      eb(
        eb.refTuple('conversationMembers.lastMessageAt', 'conversationMembers.conversationId'),
        '<',
        eb.tuple(new Date(lastMessageAt), id),
      ),
    );
  }

  const [conversations, totalUnreadCount] = await Promise.all([
    loadConversations(query, clock.now()),
    countUnreadMessages(database, actorId),
  ]);
  return {
    ...createPage(conversations, ({ lastMessageAt, id }) => [lastMessageAt ?? '', id]),
    totalUnreadCount,
  };
}
