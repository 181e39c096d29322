import type { Conversation } from '@eightcount/contracts/messaging';
import { throwNotFound } from '../../ApiError.ts';
import type { Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ConversationInput } from './access.ts';
import { precompileConversationQuery } from './conversationResponses.ts';

const queryConversation = precompileConversationQuery(
  { actorId: 'text', conversationId: 'text', now: 'timestamptz' },
  (database, { actorId, conversationId }: Placeholders<ConversationInput & { now: Date }>) =>
    database
      .selectFrom('conversationMembers')
      .where('conversationMembers.conversationId', '=', conversationId)
      .where('conversationMembers.userId', '=', actorId),
);

export async function getConversation(
  { database, clock }: Dependencies,
  { actorId, conversationId }: ConversationInput,
): Promise<Conversation> {
  const [conversation] = await queryConversation(database, { actorId, conversationId, now: clock.now() });
  return conversation ?? throwNotFound('Conversation', conversationId);
}
