import type { Conversation } from '@eightcount/contracts/messaging';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ConversationInput } from './access.ts';
import { loadConversations } from './conversationResponses.ts';

export async function getConversation(
  { database, clock }: Dependencies,
  { actorId, conversationId }: ConversationInput,
): Promise<Conversation> {
  const [conversation] = await loadConversations(
    database
      .selectFrom('conversationMembers')
      .where('conversationMembers.conversationId', '=', conversationId)
      .where('conversationMembers.userId', '=', actorId),
    clock.now(),
  );
  return conversation ?? throwNotFound('Conversation', conversationId);
}
