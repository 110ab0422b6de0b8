import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/common/EmptyView';
import type { RegionSelection } from '@/services/catalogService';
import { clearFilter, useFilterStore } from '@/stores/useFilterStore';

interface NoUnitsViewProps {
  selection: RegionSelection;
  onSelect: (selection: RegionSelection) => void;
}

export function NoUnitsView({ selection, onSelect }: NoUnitsViewProps): ReactElement {
  const { t } = useTranslation();
  const { filter } = useFilterStore();
  const isFiltered = Object.values({ ...filter, ...selection }).some((value) => value !== undefined);

  function clearAllFilters(): void {
    clearFilter();
    onSelect({});
  }

  if (!isFiltered) {
    return (
      <EmptyView illustration="equipment" title={t('home.emptyCatalogTitle')} message={t('home.emptyCatalogMessage')} />
    );
  }
  return (
    <EmptyView
      illustration="matches"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      action={{ label: t('home.clearFilters'), icon: RotateCcw, variant: 'outline', onPress: clearAllFilters }}
    />
  );
}
