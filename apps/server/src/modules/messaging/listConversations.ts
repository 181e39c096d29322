import type { ConversationListQuery, ConversationPage } from '@eightcount/contracts/messaging';
import { sql } from 'kysely';
import { pageByPosition, parsePagePosition, type PagePosition } from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { precompileConversationQuery } from './conversationResponses.ts';

interface ConversationFilter extends PagePosition {
  actorId: string;
  searchText?: string;
  now: Date;
}

const queryUnreadTotal = precompileQuery((database, { actorId }: Placeholders<{ actorId: string }>) =>
  database
    .selectFrom('conversationMembers')
    .select((eb) => eb.fn.sum<number | null>('unreadCount').as('unreadCount'))
    .where('userId', '=', actorId)
    .where('unreadCount', '>', sql.lit(0)),
);

const queryConversations = precompileConversationQuery(
  (database, { actorId, searchText, ...position }: Placeholders<ConversationFilter>) => {
    const page = pageByPosition(
      database
        .selectFrom('conversationMembers')
        .where('conversationMembers.userId', '=', actorId)
        .where('conversationMembers.lastMessageAt', 'is not', null),
      ['conversationMembers.lastMessageAt', 'conversationMembers.conversationId'],
      'desc',
      position,
    );
    if (!searchText) return page;

    const otherUserName = sql`(select display_name from users where id = conversation_members.other_user_id)`;
    return page.where(
      sql<boolean>`strpos(lower(unaccent(${otherUserName})), lower(unaccent(${searchText}))) > 0`,
    );
  },
);

export async function listConversations(
  { database, clock }: Dependencies,
  { actorId, query, cursor }: ConversationListQuery & { actorId: string },
): Promise<ConversationPage> {
  const filter = { actorId, searchText: query || undefined, now: clock.now(), ...parsePagePosition(cursor) };
  const [conversations, [total]] = await Promise.all([
    queryConversations(database, filter),
    queryUnreadTotal(database, { actorId }),
  ]);
  return {
    ...createPage(conversations, ({ lastMessageAt, id }) => [lastMessageAt ?? '', id]),
    totalUnreadCount: total?.unreadCount ?? 0,
  };
}
