import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegionCount } from '@/components/catalog/regionCounts';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollContent } from '@/components/common/ScrollContent';
import { MapUnavailableView } from '@/components/map/MapUnavailableView';
import type { RegionSelection } from '@/services/catalogService';
import { FilterStrip } from './FilterStrip';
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
      <FilterStrip />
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
