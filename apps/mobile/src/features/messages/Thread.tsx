import type { Conversation } from '@eightcount/contracts/messaging';
import { getFirstName } from '@eightcount/domain/names';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useToday } from '../../data/clock';
import { useIsOnline } from '../../data/connectivity';
import { useLocale } from '../../data/locale';
import { useQueuedMessages } from '../../data/outbox';
import { getOldestSequence } from '../../data/threadMessages';
import { useLoadOlderMessages, useThread } from '../../data/threads';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenBody } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { SCREEN_PADDING } from '../../ui/theme/metrics';
import { ThreadList } from './ThreadList';
import { createThreadRows } from './threadRows';
import { useReadPosition } from './useReadPosition';

function EmptyThread({
  conversation: { otherMember, instructorId },
}: {
  conversation: Conversation;
}): ReactNode {
  return (
    <ScreenBody>
      <Column flex={1} justify="center">
        <EmptyState
          artwork={<Avatar user={otherMember} size={96} />}
          title={`Say hello to ${getFirstName(otherMember.displayName)}`}
          message={
            otherMember.id === instructorId
              ? 'Ask about the level, your space or your shoes.'
              : 'Ask what they’d like to work on, or share how to prepare.'
          }
        />
      </Column>
    </ScreenBody>
  );
}

/** A conversation's stored and queued messages. */
export function Thread({ conversation }: { conversation: Conversation }): ReactNode {
  const { otherMember } = conversation;
  const { data: messages, error, isFetching, refetch } = useThread(conversation);
  const olderMessages = useLoadOlderMessages(conversation.id);
  const queuedMessages = useQueuedMessages(conversation);
  const today = useToday();
  const { timeZone } = useLocale();
  const isOnline = useIsOnline();
  useReadPosition(conversation, messages);

  const rows = useMemo(
    () => createThreadRows({ otherMember, messages, queuedMessages, today, timeZone }),
    [otherMember, messages, queuedMessages, today, timeZone],
  );
  const hasOlderMessages = getOldestSequence(messages) > 1;
  const isLoading = isFetching || olderMessages.isPending;

  function loadOlderMessages(): void {
    if (hasOlderMessages && isOnline && !isLoading) olderMessages.mutate();
  }

  const header = (
    <Column gap={8} style={styles.header}>
      {hasOlderMessages && isOnline && (
        <Button
          label="Show earlier messages"
          variant="text"
          isCompact
          isLoading={isLoading}
          onPress={loadOlderMessages}
        />
      )}
      {hasOlderMessages && !isOnline && (
        <SecondaryText align="center">Connect to see earlier messages</SecondaryText>
      )}
      <ErrorNotice error={olderMessages.error} />
    </Column>
  );

  return (
    <>
      {error && isOnline && (
        <View style={styles.notice}>
          <ErrorNotice error={error} onRetry={() => void refetch()} />
        </View>
      )}
      {rows.length === 0 ? (
        <EmptyThread conversation={conversation} />
      ) : (
        <ThreadList rows={rows} header={header} onStartReached={loadOlderMessages} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8 },
  notice: { paddingTop: 8, paddingHorizontal: SCREEN_PADDING },
});
