import type { ConversationListQuery, ConversationPage } from '@eightcount/contracts/messaging';
import { sql } from 'kysely';
import { batchQuery } from '../../db/batchQuery.ts';
import {
  PAGE_POSITION_SQL_TYPES,
  pageByInstant,
  parsePagePosition,
  type PagePosition,
} from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { precompileConversationQuery } from './conversationResponses.ts';

interface ConversationFilter extends PagePosition {
  actorId: string;
  searchText?: string;
  now: Date;
}

const queryUnreadCounts = batchQuery(
  { actorId: 'text' },
  (database, { actorId }: Placeholders<{ actorId: string }>) =>
    database
      .selectFrom('conversationMembers')
      .select('unreadCount')
      .where('userId', '=', actorId)
      .where('unreadCount', '>', sql.lit(0)),
);

const queryConversations = precompileConversationQuery(
  { actorId: 'text', searchText: 'text', now: 'timestamptz', ...PAGE_POSITION_SQL_TYPES },
  (database, { actorId, searchText, ...position }: Placeholders<ConversationFilter>) => {
    let members = database
      .selectFrom('conversationMembers')
      .selectAll()
      .where('userId', '=', actorId)
      .where('lastMessageAt', 'is not', null);
    if (searchText) {
      const otherUserName = sql`(select display_name from users where id = other_user_id)`;
      members = members.where(
        sql<boolean>`strpos(lower(unaccent(${otherUserName})), lower(unaccent(${searchText}))) > 0`,
      );
    }

    // In a subquery, so that only the rows of the page are joined.
    const page = pageByInstant(members, ['lastMessageAt', 'conversationId'], 'desc', position);
    return database
      .selectFrom(page.as('conversationMembers'))
      .orderBy('conversationMembers.lastMessageAt', 'desc')
      .orderBy('conversationMembers.conversationId', 'desc');
  },
);

export async function listConversations(
  { database, clock }: Dependencies,
  { actorId, query, cursor }: ConversationListQuery & { actorId: string },
): Promise<ConversationPage> {
  const filter = { actorId, searchText: query || undefined, now: clock.now(), ...parsePagePosition(cursor) };
  const conversations = await queryConversations(database, filter);
  const page = createPage(conversations, ({ lastMessageAt, id }) => [lastMessageAt ?? '', id]);

  const hasEveryConversation = !query && !cursor && !page.nextCursor;
  const counts = hasEveryConversation ? conversations : await queryUnreadCounts(database, { actorId });
  return { ...page, totalUnreadCount: counts.reduce((sum, { unreadCount }) => sum + unreadCount, 0) };
}
