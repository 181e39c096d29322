import { LegendList } from '@legendapp/list/react-native';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadNextPage, type PagedQuery } from '../data/paging';
import { SCREEN_PADDING } from '../ui/theme/metrics';
import { useColors } from '../ui/theme/useColors';
import { ErrorNotice } from './ErrorNotice';
import { OfflineBanner } from './OfflineBanner';
import { QueryView } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  estimatedItemSize: number;
  /** Rows render again when this changes, besides when their own item does. */
  extraData?: unknown;
  skeleton: ReactNode;
  emptyState: ReactElement;
  header?: ReactElement;
  offlineDetail?: string;
}

/** A screen's list, with its loading, error, offline and empty states, paging and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  estimatedItemSize,
  extraData,
  skeleton,
  emptyState,
  header,
  offlineDetail,
}: PagedListProps<Item>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function fetchNextPage(): void {
    void loadNextPage(query);
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(items) => (
        <>
          <OfflineBanner detail={offlineDetail} />
          <LegendList
            ref={listRef}
            data={items}
            extraData={extraData}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index, data }) => renderItem(item, data[index - 1])}
            estimatedItemSize={estimatedItemSize}
            recycleItems={false}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            ListFooterComponent={
              <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
                {query.isFetchingNextPage && (
                  <ActivityIndicator aria-label="Loading more" color={colors.textSecondary} />
                )}
                {query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={fetchNextPage} />}
              </View>
            }
            onEndReached={fetchNextPage}
            onScrollBeginDrag={Keyboard.dismiss}
            keyboardShouldPersistTaps="handled"
            style={styles.list}
            contentContainerStyle={styles.content}
            refreshControl={refreshControl}
          />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: 12, paddingLeft: SCREEN_PADDING, paddingRight: SCREEN_PADDING },
  footer: { minHeight: 56, justifyContent: 'center' },
});
