import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '@/components/catalog/FilterBar';
import type { RegionCount } from '@/components/catalog/regionCounts';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollContent } from '@/components/common/ScrollContent';
import { MapUnavailableView } from '@/components/map/MapUnavailableView';
import { colors, spacing } from '@/constants/theme';
import type { RegionSelection } from '@/services/catalogService';
import { useUnitCountLabel } from './useUnitCountLabel';

interface RegionListProps {
  areas: RegionCount[];
  onSelect: (selection: RegionSelection) => void;
}

/** Takes the map's place on a phone that cannot show one. */
export function RegionList({ areas, onSelect }: RegionListProps): ReactElement {
  const { t } = useTranslation();
  const getUnitCountLabel = useUnitCountLabel();
  return (
    <>
      <View style={styles.filters}>
        <FilterBar />
      </View>
      <ScrollContent>
        <MapUnavailableView message={t('home.map.unavailableMessage')} />
        <RowGroup>
          {areas.map(({ code, name, count, selection }) => (
            <ListRow key={code} title={name} value={getUnitCountLabel(count)} onPress={() => onSelect(selection)} />
          ))}
        </RowGroup>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: spacing.md, backgroundColor: colors.surface } });
