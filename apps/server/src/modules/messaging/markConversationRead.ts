import type { Dependencies } from '../../dependencies.ts';
import { publishUserEvent } from '../../realtime/userEvents.ts';
import { lockConversation, type ConversationInput } from './access.ts';

/** Moves the actor's read position forward to `sequence`, and never past the latest message. */
export async function markConversationRead(
  { database, pubSub }: Dependencies,
  input: ConversationInput & { sequence: number },
): Promise<void> {
  const { actorId, conversationId } = input;
  const otherUserId = await database.transaction().execute(async (transaction) => {
    const conversation = await lockConversation(transaction, input);
    const lastReadSequence = Math.max(
      conversation.lastReadSequence,
      Math.min(input.sequence, conversation.lastSequence),
    );

    const unreadCount = transaction
      .selectFrom('messages')
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where('conversationId', '=', conversationId)
      .where('sequence', '>', lastReadSequence)
      .where('senderId', '<>', actorId);
    await transaction
      .updateTable('conversationMembers')
      .set({ lastReadSequence, unreadCount })
      .where('conversationId', '=', conversationId)
      .where('userId', '=', actorId)
      .execute();
    return conversation.otherUserId;
  });

  await publishUserEvent(pubSub, [actorId, otherUserId], {
    type: 'conversation_read',
    conversationId,
    userId: actorId,
  });
}
