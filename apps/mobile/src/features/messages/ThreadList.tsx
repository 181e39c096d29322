import type { Message } from '@eightcount/contracts/messaging';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { SCREEN_PADDING } from '../../ui/theme/metrics';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { QueuedMessageRow } from './QueuedMessageRow';
import type { ThreadRow } from './threadRows';

interface ThreadListProps {
  rows: ThreadRow[];
  header: ReactElement;
  onStartReached: () => void;
}

const ESTIMATED_ROW_HEIGHT = 70;

const DaySeparator = memo(function DaySeparator({ label }: { label: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.day}>
      {label}
    </Text>
  );
});

/** Starts at the latest message, and follows new ones unless the user has scrolled back. */
export function ThreadList({ rows, header, onStartReached }: ThreadListProps): ReactNode {
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  const listRef = useRef<LegendListRef>(null);
  const lastRow = rows.at(-1);
  const lastQueuedKey = lastRow?.type === 'queued' ? lastRow.key : null;

  // Show the message that the user just sent. An animated scroll would leave the rows of a short thread displaced.
  useEffect(() => {
    if (lastQueuedKey !== null) void listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedKey]);

  function renderRow({ item: row }: { item: ThreadRow }): ReactNode {
    return (
      <>
        {row.dayLabel !== null && <DaySeparator label={row.dayLabel} />}
        {row.type === 'queued' ? (
          <QueuedMessageRow message={row.message} />
        ) : (
          <MessageRow
            message={row.message}
            isOwn={row.isOwn}
            hasReadReceipt={row.hasReadReceipt}
            onSelect={setSelectedMessage}
          />
        )}
      </>
    );
  }

  return (
    <>
      <LegendList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={renderRow}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        ListHeaderComponent={header}
        onStartReached={onStartReached}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {selectedMessage && (
        <MessageSheet message={selectedMessage} onClose={() => setSelectedMessage(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: 4, paddingLeft: SCREEN_PADDING, paddingRight: SCREEN_PADDING },
  day: { paddingVertical: 12 },
});
