// Pure operations on a thread: the loaded messages of a conversation, in the order of their sequences.
import type { Message } from '@eightcount/contracts/messaging';
import { replaceEqualDeep } from '@tanstack/react-query';

/** An unchanged message keeps its object identity, so that its row does not render again. */
export function mergeMessages(thread: Message[], messages: Message[]): Message[] {
  const messagesBySequence = new Map(thread.map((message) => [message.sequence, message]));
  for (const message of messages)
    messagesBySequence.set(
      message.sequence,
      replaceEqualDeep(messagesBySequence.get(message.sequence), message),
    );
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

function isAfterGap(message: Message, index: number, thread: Message[]): boolean {
  return index > 0 && thread[index - 1]?.sequence !== message.sequence - 1;
}

export function hasGap(thread: Message[]): boolean {
  return thread.some(isAfterGap);
}

/** Removes the older messages that a gap separates from `sequence`. Paging backwards loads them again. */
export function dropMessagesBeforeGap(thread: Message[], sequence: number): Message[] {
  const startIndex = thread
    .map((message, index) => message.sequence <= sequence && isAfterGap(message, index, thread))
    .lastIndexOf(true);
  return thread.slice(Math.max(0, startIndex));
}

export function getOldestSequence(thread: Message[]): number {
  return thread[0]?.sequence ?? 1;
}
