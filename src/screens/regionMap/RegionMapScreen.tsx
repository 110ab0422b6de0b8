import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useBackButton } from '@/components/overlay/useBackButton';
import { useEquipmentCounts } from '@/hooks/useCatalog';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ScreenProps } from '@/navigation/types';
import type { RegionSelection } from '@/services/catalogService';
import { useFilterStore } from '@/stores/useFilterStore';
import { FilterStrip } from './FilterStrip';
import { RegionExplorer } from './RegionExplorer';
import { RegionStatistics } from './RegionStatistics';

export function RegionMapScreen({ navigation }: ScreenProps<'RegionMap'>): ReactElement {
  const { t } = useTranslation();
  const { formatProvince } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const { filter } = useFilterStore();
  const countsQuery = useEquipmentCounts(filter);
  const [selection, setSelection] = useState<RegionSelection>({});
  const [isListOpen, setIsListOpen] = useState(false);

  function selectRegion(nextSelection: RegionSelection): void {
    setSelection(nextSelection);
    if (nextSelection.district) setIsListOpen(true);
  }

  function goBackOneLevel(): void {
    setIsListOpen(false);
    if (isListOpen) setSelection({ region: selection.region });
    else if (selection.region) setSelection({});
    else navigation.goBack();
  }

  useBackButton(useIsFocused(), goBackOneLevel);

  return (
    <Screen>
      <NavigationHeader
        title={selection.region ? formatProvince(selection.region) : t('home.map.title')}
        onBack={goBackOneLevel}
      />
      {/* A filter whose counts cannot be loaded must stay changeable. */}
      {countsQuery.isLoadingError && <FilterStrip />}
      <QueryView query={countsQuery} skeleton={<SkeletonPage blockHeights={[48, 380, 64]} />}>
        {(counts) => (
          <>
            {/* A short phone needs the height to keep each marker over its province. */}
            {!isShortWindow && <RegionStatistics counts={counts} selection={selection} />}
            <RegionExplorer
              counts={counts}
              selection={selection}
              onSelect={selectRegion}
              isListOpen={isListOpen}
              onToggleList={setIsListOpen}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
