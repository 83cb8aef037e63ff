import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { spacing } from '../../theme/metrics';
import { useReportDataAge } from '../layout/dataAge';
import FlashListCell from '../layout/FlashListCell';
import RefreshError from '../layout/RefreshError';
import ScrollContent from '../layout/ScrollContent';

// Opens at the newest message, and follows new ones within this fraction of a screen from the end.
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

/** `rows` come from buildThreadRows, and the next page of `query` holds older messages. */
export default function MessageList({
  query,
  rows,
  getRowKey,
  renderRow,
  header,
  emptyState,
  onScroll,
}) {
  const { colors } = useTheme();
  const lastRow = rows.at(-1);
  const listRef = useScrollToOwnMessage(
    lastRow && getRowKey(lastRow),
    lastRow?.isOwn,
  );
  useReportDataAge(query);

  function fetchOlderPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  if (!lastRow)
    return <ScrollContent enabled={false}>{emptyState}</ScrollContent>;
  return (
    <>
      {query.isError && (
        <View style={styles.content}>
          <RefreshError query={query} title="Some messages didn't load" />
        </View>
      )}
      <FlashList
        CellRendererComponent={FlashListCell}
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <>
            {header}
            <ActivityIndicator
              aria-hidden
              animating={query.isFetchingNextPage}
              color={colors.primary}
            />
          </>
        }
        onScroll={onScroll}
        onStartReached={fetchOlderPage}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

/** Returns a ref for a list, which scrolls to its end when its last row is a new one of the user's. */
function useScrollToOwnMessage(lastRowKey, isOwn) {
  const listRef = useRef(null);
  const previousKey = useRef(lastRowKey);

  useEffect(() => {
    if (isOwn && lastRowKey !== previousKey.current)
      listRef.current.scrollToEnd({ animated: false });
    previousKey.current = lastRowKey;
  }, [isOwn, lastRowKey]);

  return listRef;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
