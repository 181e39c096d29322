import { sql, type SelectQueryBuilder } from 'kysely';
import { throwNotFound } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { DB } from '../../db/schema.ts';
import { isBlockedBetween } from '../users/blocks.ts';

export interface ConversationInput {
  actorId: string;
  conversationId: string;
}

export interface LockedConversation {
  lastSequence: number;
  lastReadSequence: number;
  otherUserId: string;
  isOtherUserActive: boolean;
  isBlocked: boolean;
}

/** Selects one row if `actorId` is a member, and otherwise none. */
export function selectMembership(
  database: Database,
  { actorId, conversationId }: Placeholders<ConversationInput>,
): SelectQueryBuilder<DB, 'conversationMembers', { otherUserId: string }> {
  return database
    .selectFrom('conversationMembers')
    .select('otherUserId')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', actorId);
}

const queryMembership = precompileQuery(selectMembership);

/** Throws `not_found` unless `actorId` is a member. */
export async function getMembership(
  database: Database,
  { actorId, conversationId }: ConversationInput,
): Promise<{ otherUserId: string }> {
  const [member] = await queryMembership(database, { actorId, conversationId });
  return member ?? throwNotFound('Conversation', conversationId);
}

const queryConversationLock = precompileQuery(
  (database, { actorId, conversationId }: Placeholders<ConversationInput>) =>
    database
      .selectFrom('conversations')
      .innerJoin('conversationMembers as member', 'member.conversationId', 'conversations.id')
      .innerJoin('users as actor', 'actor.id', 'member.userId')
      .innerJoin('users as otherUser', 'otherUser.id', 'member.otherUserId')
      .select([
        'conversations.lastSequence',
        'member.lastReadSequence',
        'member.otherUserId',
        sql<boolean>`other_user.deleted_at is null and other_user.suspended_at is null`.as(
          'isOtherUserActive',
        ),
        isBlockedBetween(sql.ref('actor.id'), sql.ref('otherUser.id')).as('isBlocked'),
      ])
      .where('conversations.id', '=', conversationId)
      .where('actor.id', '=', actorId)
      .where('actor.deletedAt', 'is', null)
      // Wait for a concurrent deletion of the actor's account, which would not erase a message inserted after it.
      .forShare('actor')
      .forNoKeyUpdate(['conversations', 'member']),
);

/** Serializes the writes to a conversation. Throws `not_found` unless `actorId` is a member. */
export async function lockConversation(
  transaction: Transaction,
  { actorId, conversationId }: ConversationInput,
): Promise<LockedConversation> {
  const [conversation] = await queryConversationLock(transaction, { actorId, conversationId });
  return conversation ?? throwNotFound('Conversation', conversationId);
}
