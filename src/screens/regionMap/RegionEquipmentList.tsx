import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListedEquipmentCard } from '@/components/catalog/ListedEquipmentCard';
import { NoUnitsView } from '@/components/catalog/NoUnitsView';
import { RegionChips } from '@/components/catalog/RegionChips';
import { PagedList } from '@/components/common/PagedList';
import { colors, spacing } from '@/constants/theme';
import { useEquipmentList } from '@/hooks/useCatalog';
import type { EquipmentCounts, RegionSelection } from '@/services/catalogService';
import { useFilterStore } from '@/stores/useFilterStore';

interface RegionEquipmentListProps {
  counts: EquipmentCounts;
  selection: RegionSelection;
  onSelect: (selection: RegionSelection) => void;
}

export function RegionEquipmentList({ counts, selection, onSelect }: RegionEquipmentListProps): ReactElement {
  const { filter } = useFilterStore();
  const query = useEquipmentList({ ...filter, ...selection });
  return (
    <View style={styles.list}>
      {!selection.district && (
        <View style={styles.chips}>
          <RegionChips counts={counts} selection={selection} onSelect={onSelect} />
        </View>
      )}
      <PagedList
        query={query}
        getKey={(unit) => unit.id}
        renderItem={(unit) => <ListedEquipmentCard unit={unit} />}
        empty={<NoUnitsView selection={selection} onSelect={onSelect} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: colors.background },
  chips: { paddingBottom: spacing.sm, backgroundColor: colors.surface },
});
