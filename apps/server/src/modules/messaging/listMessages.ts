import { sequenceSchema, type MessageListQuery, type MessagePage } from '@eightcount/contracts/messaging';
import { removeDuplicates } from '@eightcount/contracts/primitives';
import { z } from 'zod';
import { createPage, PAGE_LIMIT, parseCursor } from '../../db/pagination.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getBooking } from '../bookings/getBooking.ts';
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
  dependencies: Dependencies,
  { cursor, ...input }: ConversationInput & MessageListQuery,
): Promise<MessagePage> {
  const { database } = dependencies;
  const beforeSequence = cursor ? parseCursor(cursor, sortKeySchema)[0] : input.beforeSequence;
  const rows = await queryMessages(database, { ...input, beforeSequence });
  // Tells an empty page from another user's conversation.
  if (rows.length === 0) await getMembership(database, input);

  const page = createPage(rows.map(toMessage), (message) => [message.sequence]);
  const bookingIds = removeDuplicates(page.items.flatMap((message) => message.bookingId ?? []));
  const bookings = await Promise.all(
    bookingIds.map((bookingId) => getBooking(dependencies, { actorId: input.actorId, bookingId })),
  );
  return { ...page, bookings };
}
