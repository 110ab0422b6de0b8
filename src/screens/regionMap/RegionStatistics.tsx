import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSelectedCount, getSelectedName } from '@/components/catalog/regionCounts';
import { StatisticsRow, type Statistic } from '@/components/common/StatisticsRow';
import { EQUIPMENT_KINDS } from '@/constants/equipment';
import { colors, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { EquipmentCounts, RegionSelection } from '@/services/catalogService';
import { formatNumber } from '@/utils/numbers';

const TOP_KIND_COUNT = 3;

interface RegionStatisticsProps {
  counts: EquipmentCounts;
  selection: RegionSelection;
}

/** The total and the commonest kinds for the country; below that, the count at each level down to the selection. */
export function RegionStatistics({ counts, selection }: RegionStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { region, district } = selection;

  function listKindStatistics(): Statistic[] {
    const topKinds = EQUIPMENT_KINDS.map((kind) => ({ kind, count: counts.byKind[kind] ?? 0 }))
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count)
      .slice(0, TOP_KIND_COUNT);
    return [
      { label: t('home.map.allUnits'), value: formatNumber(counts.total), highlighted: true },
      ...topKinds.map(({ kind, count }) => ({ label: t(`common.kinds.${kind}`), value: formatNumber(count) })),
    ];
  }

  function listLevelStatistics(): Statistic[] {
    const levels = district ? [{}, { region }, selection] : [{}, selection];
    return levels.map((level) => ({
      label: getSelectedName(level, formatters) ?? t('home.nationwide'),
      value: formatNumber(getSelectedCount(counts, level)),
      highlighted: level === selection,
    }));
  }

  return (
    <View style={styles.panel}>
      <StatisticsRow items={region ? listLevelStatistics() : listKindStatistics()} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { paddingBottom: spacing.sm, backgroundColor: colors.surface } });
