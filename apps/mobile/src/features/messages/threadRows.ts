import type { Conversation, Message } from '@eightcount/contracts/messaging';
import type { LocalDate } from '@eightcount/domain/localDates';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import type { QueuedMessage } from '../../data/outboxStore';
import { formatMessageDay } from './messageLabels';

/** A queued message keeps its `key` once it is stored. */
type MessageRow = { key: string; date: LocalDate } & (
  | { type: 'stored'; message: Message; isOwn: boolean; hasReadReceipt: boolean }
  | { type: 'queued'; message: QueuedMessage }
);

export type ThreadRow = MessageRow | { key: string; type: 'day'; label: string };

interface ThreadContent {
  otherMember: Conversation['otherMember'];
  messages: Message[];
  queuedMessages: QueuedMessage[];
  today: LocalDate;
  timeZone: string;
}

function createStoredRows({ otherMember, messages, timeZone }: ThreadContent): MessageRow[] {
  const lastReadMessage = messages
    .filter(
      ({ senderId, sequence }) => senderId !== otherMember.id && sequence <= otherMember.lastReadSequence,
    )
    .at(-1);

  return messages.map((message) => {
    const isOwn = message.senderId !== otherMember.id;
    return {
      type: 'stored',
      key: isOwn ? `own:${message.clientMessageId}` : message.id,
      date: toLocalDateTime(new Date(message.sentAt), timeZone).date,
      // A page that was cached before the account's deletion still has the text.
      message: !isOwn && otherMember.isDeleted ? { ...message, text: '' } : message,
      isOwn,
      hasReadReceipt: message === lastReadMessage,
    };
  });
}

/** Returns the stored messages, then the queued ones, with a separator before each day. */
export function createThreadRows(content: ThreadContent): ThreadRow[] {
  const { queuedMessages, today } = content;
  const storedRows = createStoredRows(content);
  const storedKeys = new Set(storedRows.map((row) => row.key));
  // A message whose acknowledgement was lost is both stored and queued.
  const queuedRows = queuedMessages
    .map((message): MessageRow => ({
      type: 'queued',
      key: `own:${message.clientMessageId}`,
      date: today,
      message,
    }))
    .filter((row) => !storedKeys.has(row.key));

  return [...storedRows, ...queuedRows].flatMap((row, index, rows): ThreadRow[] => {
    const previousDate = rows[index - 1]?.date ?? '';
    if (row.date <= previousDate) return [row];
    return [{ type: 'day', key: `day:${row.key}`, label: formatMessageDay(row.date, today) }, row];
  });
}
