import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { KindGrid } from '@/components/equipment/KindGrid';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import type { EquipmentKind } from '@/constants/equipment';
import { selectFilterKind, useFilterStore } from '@/stores/useFilterStore';
import { DateFilterSheet } from './DateFilterSheet';
import { TonnageFilterSheet } from './TonnageFilterSheet';
import type { FilterName } from './useFilterLabels';

interface FilterSheetsProps {
  openFilter: FilterName | undefined;
  onClose: () => void;
}

export function FilterSheets({ openFilter, onClose }: FilterSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { filter } = useFilterStore();

  function selectKind(kind: EquipmentKind | undefined): void {
    if (kind !== filter.kind) selectFilterKind(kind);
    onClose();
  }

  return (
    <>
      <ModalSheet
        visible={openFilter === 'kind'}
        onClose={onClose}
        title={t('common.kind')}
        footer={
          <ActionButton variant="secondary" label={t('home.filters.allKinds')} onPress={() => selectKind(undefined)} />
        }
      >
        <KindGrid role="radio" isSelected={(kind) => kind === filter.kind} onPress={selectKind} />
      </ModalSheet>
      <TonnageFilterSheet visible={openFilter === 'tonnage'} onClose={onClose} />
      <DateFilterSheet visible={openFilter === 'dates'} onClose={onClose} />
    </>
  );
}
