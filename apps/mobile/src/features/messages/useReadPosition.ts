import type { Conversation, Message } from '@eightcount/contracts/messaging';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../data/appLifecycle';
import { useIsOnline } from '../../data/connectivity';
import { useMarkConversationRead } from '../../data/conversations';
import { useIsReconnecting } from '../../data/reconnection';

/** Marks the other member's `messages` as read while their thread is on screen. */
export function useReadPosition(
  { id, otherMember, lastReadSequence }: Conversation,
  messages: Message[],
): void {
  const { mutate: markRead } = useMarkConversationRead(id);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isReconnecting = useIsReconnecting();
  const sequence = messages.filter(({ senderId }) => senderId === otherMember.id).at(-1)?.sequence ?? 0;
  const shouldMarkRead = isFocused && isForeground && isOnline && sequence > lastReadSequence;

  // `isReconnecting` repeats a request that failed while the server was unreachable.
  useEffect(() => {
    if (shouldMarkRead) markRead(sequence);
  }, [shouldMarkRead, sequence, markRead, isReconnecting]);
}
