import type { Message } from '@eightcount/contracts/messaging';
import type { Selectable } from 'kysely';
import type { Messages } from '../../db/schema.ts';

/** `sentAt` is a string in a row that was selected as JSON. */
type MessageRow = Omit<Selectable<Messages>, 'sentAt'> & { sentAt: Date | string };

export function toMessage(row: MessageRow): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequence: row.sequence,
    senderId: row.senderId,
    clientMessageId: row.clientMessageId,
    text: row.text,
    bookingId: row.bookingId,
    attachment: row.bookingId === null ? null : { type: 'booking', bookingId: row.bookingId },
    sentAt: new Date(row.sentAt).toISOString(),
  };
}
