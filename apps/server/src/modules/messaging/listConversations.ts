import type { ConversationListQuery, ConversationPage } from '@eightcount/contracts/messaging';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { pageByInstant } from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadConversations } from './conversationResponses.ts';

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
    .where('conversationMembers.lastMessageAt', 'is not', null);
  if (searchText) {
    const otherUserName = sql`(select display_name from users where id = conversation_members.other_user_id)`;
    query = query.where(
      sql`strpos(lower(unaccent(${otherUserName})), lower(unaccent(${searchText})))`,
      '>',
      0,
    );
  }
  query = pageByInstant(
    query,
    ['conversationMembers.lastMessageAt', 'conversationMembers.conversationId'],
    'desc',
    cursor,
  );

  const [conversations, totalUnreadCount] = await Promise.all([
    loadConversations(query, clock.now()),
    countUnreadMessages(database, actorId),
  ]);
  return {
    ...createPage(conversations, ({ lastMessageAt, id }) => [lastMessageAt ?? '', id]),
    totalUnreadCount,
  };
}
