import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { CAPACITY_CLASSES } from '@/generated/capacityClasses';
import { useFormatters } from '@/hooks/useFormatters';
import { updateFilter, useFilterStore } from '@/stores/useFilterStore';
import { useTonnageLabel, type TonnageRange } from './useFilterLabels';

const TONNAGE_RANGES: TonnageRange[] = [
  { maxTonnage: 5 },
  { minTonnage: 5, maxTonnage: 15 },
  { minTonnage: 15, maxTonnage: 30 },
  { minTonnage: 30 },
];

export function TonnageFilterSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatCapacityClass } = useFormatters();
  const getTonnageLabel = useTonnageLabel();
  const { filter } = useFilterStore();
  const classes = filter.kind ? CAPACITY_CLASSES[filter.kind] : [];

  function selectRange({ minTonnage, maxTonnage }: TonnageRange): void {
    updateFilter({ minTonnage, maxTonnage });
    onClose();
  }

  function renderChip(range: TonnageRange, label = ''): ReactElement {
    const isSelected = range.minTonnage === filter.minTonnage && range.maxTonnage === filter.maxTonnage;
    return <Chip key={label} label={label} selected={isSelected} onPress={() => selectRange(range)} />;
  }

  return (
    <ModalSheet
      visible={visible}
      onClose={onClose}
      title={t('home.filters.tonnage')}
      footer={<ActionButton variant="secondary" label={t('home.filters.anyTonnage')} onPress={() => selectRange({})} />}
    >
      {classes.length > 0 && (
        <>
          <AppText variant="label" color="textSecondary">
            {t('home.filters.classes')}
          </AppText>
          <ChipRow wrap>
            {classes.map((capacityClass) =>
              renderChip(
                { minTonnage: capacityClass.tonnage, maxTonnage: capacityClass.tonnage },
                formatCapacityClass(capacityClass),
              ),
            )}
          </ChipRow>
          <AppText variant="label" color="textSecondary">
            {t('home.filters.ranges')}
          </AppText>
        </>
      )}
      <ChipRow wrap>{TONNAGE_RANGES.map((range) => renderChip(range, getTonnageLabel(range)))}</ChipRow>
    </ModalSheet>
  );
}
