import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListedEquipmentCard } from '@/components/catalog/ListedEquipmentCard';
import { NoUnitsView } from '@/components/catalog/NoUnitsView';
import { PagedList } from '@/components/common/PagedList';
import { colors } from '@/constants/theme';
import { useEquipmentList } from '@/hooks/useCatalog';
import type { RegionSelection } from '@/services/catalogService';
import { useFilterStore } from '@/stores/useFilterStore';

interface RegionEquipmentListProps {
  selection: RegionSelection;
  onSelect: (selection: RegionSelection) => void;
}

export function RegionEquipmentList({ selection, onSelect }: RegionEquipmentListProps): ReactElement {
  const navigation = useNavigation();
  const { filter } = useFilterStore();
  const query = useEquipmentList({ ...filter, ...selection });
  return (
    <View style={styles.list}>
      <PagedList
        query={query}
        getKey={(unit) => unit.id}
        renderItem={(unit) => (
          <ListedEquipmentCard
            unit={unit}
            onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: unit.id })}
          />
        )}
        empty={<NoUnitsView selection={selection} onSelect={onSelect} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, backgroundColor: colors.background } });
