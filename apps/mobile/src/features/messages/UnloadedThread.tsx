import type { Conversation, MemberPair } from '@eightcount/contracts/messaging';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from '../../components/QueryView';
import { useQueuedMessages } from '../../data/outbox';
import { ScreenBody } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';
import { QueuedMessageRow } from './QueuedMessageRow';

const SKELETON_BUBBLES = [
  { align: 'flex-end', width: 240, height: 64 },
  { align: 'flex-start', width: 200, height: 42 },
  { align: 'flex-start', width: 260, height: 64 },
  { align: 'flex-end', width: 160, height: 42 },
] as const;

function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton>
      {SKELETON_BUBBLES.map(({ align, ...size }, index) => (
        <Column key={index} align={align}>
          <SkeletonBlock {...size} borderRadius={RADII.large} />
        </Column>
      ))}
    </Skeleton>
  );
}

/** Shows until the conversation has loaded: the messages queued for `pair`, or else the state of `query`. */
export function UnloadedThread({
  query,
  pair,
}: {
  query: UseQueryResult<Conversation>;
  pair?: MemberPair;
}): ReactNode {
  const queuedMessages = useQueuedMessages(pair);
  if (queuedMessages.length === 0) {
    return (
      <QueryView query={query} skeleton={<ThreadSkeleton />}>
        {() => null}
      </QueryView>
    );
  }
  return (
    <ScreenBody>
      <Column flex={1} justify="flex-end">
        {queuedMessages.map((message) => (
          <QueuedMessageRow key={message.clientMessageId} message={message} />
        ))}
      </Column>
    </ScreenBody>
  );
}
