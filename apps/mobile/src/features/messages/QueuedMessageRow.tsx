import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../data/connectivity';
import { useOutboxStore } from '../../data/outbox';
import { removeQueuedMessage, retryQueuedMessage, type QueuedMessage } from '../../data/outboxStore';
import { useIsReconnecting } from '../../data/reconnection';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { MessageBubble } from './MessageBubble';
import { formatRefusal } from './messageLabels';
import { MessageLayout } from './MessageLayout';

function PendingMessage({ message }: { message: QueuedMessage }): ReactNode {
  const isReconnecting = useIsReconnecting();
  const isSending = useIsOnline() && !isReconnecting;
  const caption = (
    <Row gap={4}>
      <Icon icon={Clock} size={12} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {isSending ? 'Sending…' : 'Sends when you’re back online'}
      </Text>
    </Row>
  );
  return (
    <MessageLayout isOwn attachment={message.attachment} caption={caption}>
      <MessageBubble variant={isSending ? 'outgoing' : 'queued'} text={message.text} />
    </MessageLayout>
  );
}

function RefusedMessage({ message, reason }: { message: QueuedMessage; reason: string }): ReactNode {
  const outboxStore = useOutboxStore();
  useAnnouncement(reason);
  const caption = (
    <>
      <Text role="alert" variant="captionStrong" color="error" align="right">
        {reason}
      </Text>
      <Row gap={8}>
        <Button
          label="Delete"
          variant="text"
          isCompact
          onPress={() => removeQueuedMessage(outboxStore, message)}
        />
        <Button
          label="Retry"
          variant="tonal"
          isCompact
          onPress={() => retryQueuedMessage(outboxStore, message)}
        />
      </Row>
    </>
  );
  return (
    <MessageLayout isOwn attachment={message.attachment} caption={caption}>
      <MessageBubble variant="refused" text={message.text} />
    </MessageLayout>
  );
}

/** A message that is still in the outbox. */
export const QueuedMessageRow = memo(function QueuedMessageRow({
  message,
}: {
  message: QueuedMessage;
}): ReactNode {
  if (message.refusalCode)
    return <RefusedMessage message={message} reason={formatRefusal(message.refusalCode)} />;
  return <PendingMessage message={message} />;
});

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
