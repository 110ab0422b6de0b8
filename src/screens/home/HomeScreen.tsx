import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { ListedEquipmentCard } from '@/components/catalog/ListedEquipmentCard';
import { NoUnitsView } from '@/components/catalog/NoUnitsView';
import { OverscrollBackdrop } from '@/components/common/OverscrollBackdrop';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { loadNextPage } from '@/components/common/queryState';
import { Screen } from '@/components/common/Screen';
import { Spinner } from '@/components/common/Spinner';
import { StaleDataBanner } from '@/components/common/StaleDataBanner';
import { usePullToRefresh } from '@/components/common/usePullToRefresh';
import type { EquipmentKind } from '@/constants/equipment';
import { colors, spacing } from '@/constants/theme';
import { useEquipmentList } from '@/hooks/useCatalog';
import type { ListedEquipment, RegionSelection } from '@/services/catalogService';
import { selectFilterKind, useFilterStore } from '@/stores/useFilterStore';
import { BrowsePanel } from './BrowsePanel';
import { HomeBar } from './HomeBar';
import { HomeOverview } from './HomeOverview';

/** The scroll offset at which the hero's button has left the screen. */
const COLLAPSE_OFFSET = 140;
/** In screen heights. The list's work for each batch grows with the mounted rows, and its default is 21. */
const WINDOW_SIZE = 9;

export function HomeScreen(): ReactElement {
  const queryClient = useQueryClient();
  const { filter } = useFilterStore();
  const [selection, setSelection] = useState<RegionSelection>({});
  const listQuery = useEquipmentList({ ...filter, ...selection });

  const listRef = useRef<SectionList<ListedEquipment>>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [overviewHeight, setOverviewHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  useScrollToTop(listRef);
  const refreshControl = usePullToRefresh(refetchScreen, 'onBrand');

  // Stable callbacks keep the overview and the sticky panel from rendering again for each batch of rows.
  const selectRegion = useCallback(
    (nextSelection: RegionSelection) => {
      setSelection(nextSelection);
      listRef.current?.getScrollResponder()?.scrollTo({ y: overviewHeight });
    },
    [overviewHeight],
  );
  const showKind = useCallback(
    (kind: EquipmentKind) => {
      selectFilterKind(kind);
      selectRegion({});
    },
    [selectRegion],
  );

  function refetchScreen(): Promise<void> {
    return queryClient.refetchQueries({ type: 'active' });
  }

  function renderFooter(): ReactElement | null {
    if (!listQuery.data) return <QueryPlaceholder query={{ ...listQuery, refetch: refetchScreen }} />;
    if (listQuery.data.length === 0) return <NoUnitsView selection={selection} onSelect={setSelection} />;
    return listQuery.isFetchingNextPage ? <Spinner /> : null;
  }

  return (
    <Screen statusBar="light">
      <OverscrollBackdrop />
      <HomeBar isCollapsed={isCollapsed} />
      <StaleDataBanner query={listQuery} />
      <SectionList
        ref={listRef}
        testID="home-list"
        sections={[{ data: listQuery.data ?? [] }]}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setOverviewHeight(nativeEvent.layout.height)}>
            <HomeOverview onSelectKind={showKind} />
          </View>
        }
        windowSize={WINDOW_SIZE}
        stickySectionHeadersEnabled
        renderSectionHeader={() => <BrowsePanel selection={selection} onSelect={selectRegion} />}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListedEquipmentCard unit={item} />
          </View>
        )}
        ListFooterComponent={<View style={styles.row}>{renderFooter()}</View>}
        onEndReached={() => loadNextPage(listQuery)}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        // The minimum height keeps the filters at the top when a short list replaces a long one.
        contentContainerStyle={[styles.content, { minHeight: overviewHeight + viewportHeight }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.background },
  row: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
