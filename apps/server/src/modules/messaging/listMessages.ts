import { sequenceSchema, type Message, type MessageListQuery } from '@eightcount/contracts/messaging';
import type { Page } from '@eightcount/contracts/primitives';
import { z } from 'zod';
import { createPage, PAGE_SIZE, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getMembership, type ConversationInput } from './access.ts';
import { toMessage } from './messageResponses.ts';

const sortKeySchema = z.tuple([sequenceSchema]);

export async function listMessages(
  { database }: Dependencies,
  input: ConversationInput & MessageListQuery,
): Promise<Page<Message>> {
  await getMembership(database, input);

  let query = database
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', input.conversationId)
    .orderBy('sequence', 'desc')
    .limit(PAGE_SIZE + 1);
  const beforeSequence = input.cursor ? parseCursor(input.cursor, sortKeySchema)[0] : input.beforeSequence;
  if (beforeSequence) query = query.where('sequence', '<', beforeSequence);

  const rows = await query.execute();
  return createPage(rows.map(toMessage), (message) => [message.sequence]);
}
