import type { ReactElement } from 'react';
import type { RegionCount } from '@/components/catalog/regionCounts';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import type { RegionSelection } from '@/services/catalogService';
import { useUnitCountLabel } from './useUnitCountLabel';

export interface RegionRowsProps {
  areas: RegionCount[];
  onSelect: (selection: RegionSelection) => void;
}

export function RegionRows({ areas, onSelect }: RegionRowsProps): ReactElement {
  const getUnitCountLabel = useUnitCountLabel();
  return (
    <RowGroup>
      {areas.map(({ code, name, count, selection }) => (
        <ListRow key={code} title={name} value={getUnitCountLabel(count)} onPress={() => onSelect(selection)} />
      ))}
    </RowGroup>
  );
}
