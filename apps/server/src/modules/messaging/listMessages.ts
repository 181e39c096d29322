import { sequenceSchema, type Message, type MessageListQuery } from '@eightcount/contracts/messaging';
import type { Page } from '@eightcount/contracts/primitives';
import { z } from 'zod';
import { createPage, PAGE_LIMIT, parseCursor } from '../../db/pagination.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getMembership, type ConversationInput } from './access.ts';
import { toMessage } from './messageResponses.ts';

const sortKeySchema = z.tuple([sequenceSchema]);

const queryMessages = precompileQuery(
  (
    database,
    { conversationId, beforeSequence }: Placeholders<{ conversationId: string; beforeSequence?: number }>,
  ) => {
    const firstPage = database
      .selectFrom('messages')
      .selectAll()
      .where('conversationId', '=', conversationId)
      .orderBy('sequence', 'desc')
      .limit(PAGE_LIMIT);
    return beforeSequence ? firstPage.where('sequence', '<', beforeSequence) : firstPage;
  },
);

export async function listMessages(
  { database }: Dependencies,
  input: ConversationInput & MessageListQuery,
): Promise<Page<Message>> {
  await getMembership(database, input);

  const beforeSequence = input.cursor ? parseCursor(input.cursor, sortKeySchema)[0] : input.beforeSequence;
  const rows = await queryMessages(database, { conversationId: input.conversationId, beforeSequence });
  return createPage(rows.map(toMessage), (message) => [message.sequence]);
}
