import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { EquipmentCounts, RegionSelection } from '@/services/catalogService';
import { getSelectedCount, listRegionCounts } from './regionCounts';

interface RegionChipsProps {
  counts: EquipmentCounts;
  selection: RegionSelection;
  onSelect: (selection: RegionSelection) => void;
}

/** One row that lists the provinces, and then the chosen province's districts. */
export function RegionChips({ counts, selection, onSelect }: RegionChipsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { region, district } = selection;
  return (
    // The key scrolls the row back to its start when its level changes.
    <ChipRow key={region}>
      {region && <Chip icon={ChevronLeft} label={t('home.nationwide')} onPress={() => onSelect({})} />}
      <Chip
        label={region ? formatters.formatProvince(region) : t('home.nationwide')}
        count={getSelectedCount(counts, { region })}
        selected={!district}
        onPress={() => onSelect({ region })}
      />
      {listRegionCounts(counts, selection, formatters).map((area) => (
        <Chip
          key={area.code}
          label={area.name}
          count={area.count}
          selected={area.code === district}
          onPress={() => onSelect(area.selection)}
        />
      ))}
    </ChipRow>
  );
}
