import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { QueryPlaceholder } from './QueryPlaceholder';
import { loadNextPage, type PagedQueryState } from './queryState';
import { Spinner } from './Spinner';
import { StaleDataBanner } from './StaleDataBanner';
import { usePullToRefresh } from './usePullToRefresh';

const PLACEHOLDER_HEIGHT_FRACTION = 0.85;

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  empty: ReactElement;
  /** Scrolls with the list, inside its gutters. */
  header?: ReactElement;
  /** A value that `renderItem` reads besides the item, such as the selected id. */
  extraData?: unknown;
  /** False inside a QueryView, which already shows the offline banner. */
  showsStaleBanner?: boolean;
}

export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  empty,
  header,
  extraData,
  showsStaleBanner = true,
}: PagedListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  // Centres the empty and failed views, a little above the middle.
  const placeholderStyle = {
    minHeight: Math.max(height - (header ? headerHeight : 0), 0) * PLACEHOLDER_HEIGHT_FRACTION,
  };
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {showsStaleBanner && <StaleDataBanner query={query} />}
      <FlashList
        data={query.data}
        extraData={extraData}
        keyExtractor={getKey}
        renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
        ListHeaderComponent={
          header && (
            <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)} style={styles.item}>
              {header}
            </View>
          )
        }
        ListEmptyComponent={
          <View style={[styles.item, placeholderStyle]}>{query.data ? empty : <QueryPlaceholder query={query} />}</View>
        }
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        onEndReached={() => loadNextPage(query)}
        refreshControl={usePullToRefresh(query.refetch)}
        // A refresh adds new rows at the top, where they must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom: bottom + spacing.xs }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
