import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '@/components/catalog/FilterBar';
import { RegionChips } from '@/components/catalog/RegionChips';
import { getSelectedCount, getSelectedName } from '@/components/catalog/regionCounts';
import { ChipRow } from '@/components/common/ChipRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Skeleton } from '@/components/common/Skeleton';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useEquipmentCounts } from '@/hooks/useCatalog';
import { useFormatters } from '@/hooks/useFormatters';
import type { RegionSelection } from '@/services/catalogService';
import { useFilterStore } from '@/stores/useFilterStore';
import { formatNumber } from '@/utils/numbers';

const SKELETON_CHIP_WIDTHS = [96, 128, 104, 112];

interface BrowsePanelProps {
  selection: RegionSelection;
  onSelect: (selection: RegionSelection) => void;
}

/** The list's heading, region chips and filters, which stay at the top while the list scrolls. */
export const BrowsePanel = memo(function BrowsePanel({ selection, onSelect }: BrowsePanelProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { filter } = useFilterStore();
  const { data: counts, isLoading } = useEquipmentCounts(filter);
  const region = getSelectedName(selection, formatters);
  const summary =
    counts &&
    t(region ? 'home.countInRegion' : 'home.countNationwide', {
      region,
      formattedCount: formatNumber(getSelectedCount(counts, selection)),
    });
  return (
    <View style={styles.panel}>
      <SectionHeader
        title={t('home.availableUnits')}
        detail={isLoading ? t('common.loading') : summary}
        style={styles.heading}
      />
      {counts && <RegionChips counts={counts} selection={selection} onSelect={onSelect} />}
      {isLoading && (
        <ChipRow>
          {SKELETON_CHIP_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={sizes.touchTarget} radius={radii.chip} />
          ))}
        </ChipRow>
      )}
      <FilterBar />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { paddingHorizontal: spacing.gutter, paddingTop: 14, paddingBottom: 2 },
});
