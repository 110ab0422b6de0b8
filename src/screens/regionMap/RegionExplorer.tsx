import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '@/adapters/registry';
import { getSelectedCount, getSelectedName, listRegionCounts } from '@/components/catalog/regionCounts';
import { useFormatters } from '@/hooks/useFormatters';
import type { EquipmentCounts, RegionSelection } from '@/services/catalogService';
import type { Size } from '@/utils/geometry';
import { CountMap } from './CountMap';
import { EquipmentListDrawer } from './EquipmentListDrawer';
import { FilterToolbar } from './FilterToolbar';
import { RegionEquipmentList } from './RegionEquipmentList';
import { RegionList } from './RegionList';
import { useUnitCountLabel } from './useUnitCountLabel';

const DRAWER_HEADER_HEIGHT = 82;
/** The map continues this far under the drawer's rounded corners. */
const DRAWER_OVERLAP = 12;
/** The fraction of the map that the expanded drawer covers. */
const COVERED_FRACTION = 0.56;
/** The height at the top of the map that stays uncovered for the filter toolbar. */
const TOOLBAR_CLEARANCE = 212;

interface RegionExplorerProps {
  counts: EquipmentCounts;
  selection: RegionSelection;
  onSelect: (selection: RegionSelection) => void;
  isListOpen: boolean;
  onToggleList: (isOpen: boolean) => void;
}

/** The map, or its RegionList fallback, with the drawer of units over it. */
export function RegionExplorer({
  counts,
  selection,
  onSelect,
  isListOpen,
  onToggleList,
}: RegionExplorerProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getUnitCountLabel = useUnitCountLabel();
  const isMapAvailable = useAdapters().map.isAvailable;
  const collapsedHeight = DRAWER_HEADER_HEIGHT + useSafeAreaInsets().bottom;
  const [mapSize, setMapSize] = useState<Size>();
  const areas = useMemo(() => listRegionCounts(counts, selection, formatters), [counts, selection, formatters]);
  const coveredHeight = mapSize ? Math.min(mapSize.height * COVERED_FRACTION, mapSize.height - TOOLBAR_CLEARANCE) : 0;

  return (
    <View style={styles.explorer}>
      <View
        testID="map-area"
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) setMapSize({ width: layout.width, height: layout.height });
        }}
        style={[styles.mapArea, { marginBottom: collapsedHeight - DRAWER_OVERLAP }]}
      >
        {isMapAvailable && mapSize && (
          <CountMap
            size={mapSize}
            coveredHeight={isListOpen ? coveredHeight : 0}
            areas={areas}
            selection={selection}
            onSelect={onSelect}
          />
        )}
        {isMapAvailable ? <FilterToolbar /> : <RegionList key={selection.region} areas={areas} onSelect={onSelect} />}
      </View>
      {mapSize && (
        <EquipmentListDrawer
          regionName={getSelectedName(selection, formatters) ?? t('home.nationwide')}
          unitCountLabel={getUnitCountLabel(getSelectedCount(counts, selection))}
          hint={t(selection.region ? 'home.map.districtHint' : 'home.map.provinceHint')}
          collapsedHeight={collapsedHeight}
          expandedHeight={collapsedHeight + coveredHeight}
          isExpanded={isListOpen}
          onToggle={onToggleList}
        >
          <RegionEquipmentList
            key={selection.district ?? selection.region}
            counts={counts}
            selection={selection}
            onSelect={onSelect}
          />
        </EquipmentListDrawer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ explorer: { flex: 1, overflow: 'hidden' }, mapArea: { flex: 1 } });
