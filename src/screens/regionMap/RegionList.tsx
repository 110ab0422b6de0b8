import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '@/components/common/ScrollContent';
import { MapUnavailableView } from '@/components/map/MapUnavailableView';
import { FilterStrip } from './FilterStrip';
import { RegionRows, type RegionRowsProps } from './RegionRows';

/** The fallback when the map adapter's `isAvailable` is false. */
export function RegionList(rowsProps: RegionRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FilterStrip />
      <ScrollContent>
        <MapUnavailableView message={t('home.map.unavailableMessage')} />
        <RegionRows {...rowsProps} />
      </ScrollContent>
    </>
  );
}
