import type { Conversation, Message } from '@eightcount/contracts/messaging';
import type { LocalDate } from '@eightcount/domain/localDates';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import type { QueuedMessage } from '../../data/outboxStore';
import { formatMessageDay } from './messageLabels';

/** A queued message keeps its `key` once it is stored. */
type DatedMessage = { key: string; date: LocalDate } & (
  | { type: 'stored'; message: Message; isOwn: boolean; hasReadReceipt: boolean }
  | { type: 'queued'; message: QueuedMessage }
);

/** The first message of each day has a `dayLabel`. */
export type ThreadRow = DatedMessage & { dayLabel: string | null };

interface ThreadContent {
  otherMember: Conversation['otherMember'];
  messages: Message[];
  queuedMessages: QueuedMessage[];
  today: LocalDate;
  timeZone: string;
}

function createStoredRows({ otherMember, messages, timeZone }: ThreadContent): DatedMessage[] {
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

/** Returns the stored messages, then the queued ones. */
export function createThreadRows(content: ThreadContent): ThreadRow[] {
  const { queuedMessages, today } = content;
  const storedRows = createStoredRows(content);
  const storedKeys = new Set(storedRows.map((row) => row.key));
  // A message whose acknowledgement was lost is both stored and queued.
  const queuedRows = queuedMessages
    .map((message): DatedMessage => ({
      type: 'queued',
      key: `own:${message.clientMessageId}`,
      date: today,
      message,
    }))
    .filter((row) => !storedKeys.has(row.key));

  return [...storedRows, ...queuedRows].map((row, index, rows) => {
    const isFirstOfDay = row.date > (rows[index - 1]?.date ?? '');
    return { ...row, dayLabel: isFirstOfDay ? formatMessageDay(row.date, today) : null };
  });
}
