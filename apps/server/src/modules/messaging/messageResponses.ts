import type { Message } from '@eightcount/contracts/messaging';
import type { Selectable } from 'kysely';
import type { Messages } from '../../db/schema.ts';
import { formatInstant } from '../../formatInstant.ts';

export function toMessage(row: Selectable<Messages>): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequence: row.sequence,
    senderId: row.senderId,
    clientMessageId: row.clientMessageId,
    text: row.text,
    bookingId: row.bookingId,
    attachment: row.bookingId === null ? null : { type: 'booking', bookingId: row.bookingId },
    sentAt: formatInstant(row.sentAt),
  };
}
