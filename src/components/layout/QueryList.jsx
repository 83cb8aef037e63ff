import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { formatCount } from '../../lib/text';
import { useTheme } from '../../theme';
import { opacities, spacing } from '../../theme/metrics';
import Footnote from '../ui/Footnote';
import { useRowGap } from '../ui/useRowGap';
import { useReportDataAge } from './dataAge';
import FlashListCell from './FlashListCell';
import ListCell from './ListCell';
import QueryContent, { isPlaceholderPaused } from './QueryContent';
import RefreshError from './RefreshError';
import { useContentPadding } from './ScrollContent';
import SlidingRow from './SlidingRow';

/**
 * A FlashList of `items` with every state of their query: loading, error, empty, refresh and paging.
 * Consecutive items with the same `getSectionTitle(item)` share one card, unless `separateCards` is set.
 * `getSectionKey` groups items without a title. With `itemNames`, which is `[singular, plural?]`, the list
 * states its size: as its heading, or below the last section if the sections have titles.
 */
export default function QueryList({
  query,
  items = query.data?.items ?? [],
  getItemKey = item => item.id,
  renderItem,
  getSectionTitle,
  getSectionKey = getSectionTitle,
  separateCards = false,
  itemNames,
  header,
  footer,
  emptyState,
  skeleton,
}) {
  const { colors } = useTheme();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const itemKeys = items.map((item, index) => getItemKey(item, index));
  const rowGap = useRowGap(itemKeys);
  // The previous search's rows fade once the new ones are slow to come.
  const isFaded =
    useDebouncedValue(query.isPlaceholderData) && query.isPlaceholderData;
  useReportDataAge(query);

  if (items.length === 0 || isPlaceholderPaused(query)) {
    return (
      <QueryContent query={query} skeleton={skeleton}>
        {() => (
          <>
            {header}
            {footer || emptyState}
          </>
        )}
      </QueryContent>
    );
  }

  const countText = itemNames && describeItemCount(query, items, itemNames);
  const getTitle = getSectionTitle ?? (item => item === items[0] && countText);

  function fetchNextPage() {
    // FlashList reports the end again after each render, which would repeat a failing request forever.
    if (query.hasNextPage && !query.isFetchNextPageError)
      query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      CellRendererComponent={FlashListCell}
      data={buildCells(items, getSectionKey, getTitle)}
      keyExtractor={(cell, index) => getItemKey(cell.item, index)}
      renderItem={({ item: cell, index }) => (
        <SlidingRow rowKey={itemKeys[index]} index={index} rowGap={rowGap}>
          <ListCell {...cell} isSeparateCard={separateCards}>
            {renderItem(cell.item)}
          </ListCell>
        </SlidingRow>
      )}
      ListHeaderComponent={
        <View style={(header || query.isRefetchError) && styles.header}>
          {query.isRefetchError && <RefreshError query={query} />}
          {header}
        </View>
      }
      ListFooterComponent={
        <View>
          {footer}
          {getSectionTitle && countText && <Footnote>{countText}</Footnote>}
          {query.isFetchingNextPage && (
            <ActivityIndicator
              accessibilityLabel="Loading more"
              color={colors.primary}
            />
          )}
          {query.isFetchNextPageError && (
            <RefreshError query={query} title="We couldn't load more" />
          )}
        </View>
      }
      onEndReached={fetchNextPage}
      refreshControl={refreshControl}
      // The default would keep a new first item out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
      style={isFaded ? styles.faded : undefined}
    />
  );
}

/** A response's `itemCount` includes the pages that are not loaded. */
function describeItemCount({ data, hasNextPage }, items, itemNames) {
  if (!hasNextPage) return formatCount(items.length, ...itemNames);
  return data.itemCount
    ? formatCount(data.itemCount, ...itemNames)
    : `More than ${formatCount(items.length, ...itemNames)}`;
}

function buildCells(items, getSectionKey, getSectionTitle) {
  const keys = items.map(item => getSectionKey?.(item) ?? null);
  return items.map((item, index) => ({
    item,
    sectionTitle: getSectionTitle?.(item),
    isFirst: keys[index] !== keys[index - 1],
    isLast: keys[index] !== keys[index + 1],
  }));
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  faded: { opacity: opacities.disabled },
});
