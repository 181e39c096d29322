import type { Message } from '@eightcount/contracts/messaging';
import { formatTime } from '@eightcount/domain/timeLabels';
import { memo, type ReactNode } from 'react';
import { useLocale } from '../../data/locale';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MessageBubble } from './MessageBubble';
import { formatMessageText } from './messageLabels';
import { MessageLayout } from './MessageLayout';

interface MessageRowProps {
  message: Message;
  isOwn: boolean;
  hasReadReceipt: boolean;
  onSelect: (message: Message) => void;
}

function IncomingBubble({ message, onSelect }: Pick<MessageRowProps, 'message' | 'onSelect'>): ReactNode {
  if (message.text === '') return <MessageBubble variant="deleted" text={formatMessageText(message)} />;

  const selectMessage = (): void => onSelect(message);
  return (
    <Touchable
      accessibilityHint="Opens options to copy or report"
      onPress={selectMessage}
      onLongPress={selectMessage}
    >
      <MessageBubble variant="incoming" text={message.text} />
    </Touchable>
  );
}

/** A message that the server has stored. */
export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  hasReadReceipt,
  onSelect,
}: MessageRowProps): ReactNode {
  const time = formatTime(new Date(message.sentAt), useLocale());
  const caption = (
    <Text variant="caption" color="textSecondary">
      {hasReadReceipt ? `${time} · Read` : time}
    </Text>
  );
  return (
    <MessageLayout isOwn={isOwn} attachment={message.attachment} caption={caption}>
      {isOwn ? (
        <MessageBubble variant="outgoing" text={message.text} />
      ) : (
        <IncomingBubble message={message} onSelect={onSelect} />
      )}
    </MessageLayout>
  );
});
