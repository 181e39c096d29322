import { sequenceSchema, type Message, type MessageListQuery } from '@eightcount/contracts/messaging';
import type { Page } from '@eightcount/contracts/primitives';
import { z } from 'zod';
import { createPage, PAGE_LIMIT, parseCursor } from '../../db/pagination.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getMembership, selectMembership, type ConversationInput } from './access.ts';
import { toMessage } from './messageResponses.ts';

const sortKeySchema = z.tuple([sequenceSchema]);

const queryMessages = precompileQuery(
  (database, input: Placeholders<ConversationInput & { beforeSequence?: number }>) => {
    const firstPage = database
      .selectFrom('messages')
      .selectAll()
      .where('conversationId', '=', input.conversationId)
      .where((eb) => eb.exists(selectMembership(database, input)))
      .orderBy('sequence', 'desc')
      .limit(PAGE_LIMIT);
    return input.beforeSequence ? firstPage.where('sequence', '<', input.beforeSequence) : firstPage;
  },
);

export async function listMessages(
  { database }: Dependencies,
  { cursor, ...input }: ConversationInput & MessageListQuery,
): Promise<Page<Message>> {
  const beforeSequence = cursor ? parseCursor(cursor, sortKeySchema)[0] : input.beforeSequence;
  const rows = await queryMessages(database, { ...input, beforeSequence });
  // Tells an empty page from another user's conversation.
  if (rows.length === 0) await getMembership(database, input);
  return createPage(rows.map(toMessage), (message) => [message.sequence]);
}
