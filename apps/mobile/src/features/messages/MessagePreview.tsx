import type { Conversation } from '@eightcount/contracts/messaging';
import type { ReactNode } from 'react';
import { useDraft, useQueuedMessages } from '../../data/outbox';
import { Strong } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { formatMessageText } from './messageLabels';

function PrefixedText({
  prefix,
  color,
  text,
}: {
  prefix: string;
  color: ColorName;
  text: string;
}): ReactNode {
  return (
    <>
      <Strong color={color}>{prefix}:</Strong> {text}
    </>
  );
}

/** The text that sums up a conversation in the list: what needs the user most, or else the latest message. */
export function MessagePreview({ conversation }: { conversation: Conversation }): ReactNode {
  const { lastMessage, otherMember, unreadCount } = conversation;
  const queuedMessages = useQueuedMessages(conversation);
  const draft = useDraft(conversation);
  const refusedMessage = queuedMessages.find(({ refusalCode }) => refusalCode !== null);
  const queuedMessage = queuedMessages.at(-1);

  if (refusedMessage) return <PrefixedText prefix="Not sent" color="error" text={refusedMessage.text} />;
  if (queuedMessage) return <PrefixedText prefix="Sending" color="textSecondary" text={queuedMessage.text} />;
  if (draft.text !== '' && unreadCount === 0)
    return <PrefixedText prefix="Draft" color="primary" text={draft.text} />;
  if (!lastMessage) return null;
  return lastMessage.senderId === otherMember.id
    ? formatMessageText(lastMessage)
    : `You: ${lastMessage.text}`;
}
