import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { TextField } from '@/components/form/TextField';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import type { EquipmentKind } from '@/constants/equipment';
import { sizes, spacing } from '@/constants/theme';
import { CAPACITY_CLASSES } from '@/generated/capacityClasses';
import { useFormatters } from '@/hooks/useFormatters';
import { parseTonnage } from '@/utils/numbers';

interface CapacitySheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  kind: EquipmentKind;
  tonnage: number | undefined;
  onSelect: (tonnage: number) => void;
}

/** The kind's usual classes, and a field for any other tonnage. */
export function CapacitySheet({ kind, tonnage, onSelect, ...sheetProps }: CapacitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatCapacityClass } = useFormatters();
  const form = useForm({ defaultValues: { tonnage: '' } });

  function selectTonnage(selectedTonnage: number): void {
    onSelect(selectedTonnage);
    sheetProps.onClose();
  }

  function applyTypedTonnage(): void {
    const typedTonnage = parseTonnage(form.getValues('tonnage'));
    form.clearErrors();
    if (typedTonnage) selectTonnage(typedTonnage);
    else form.setError('tonnage', { message: t('common.tonnageExample') });
  }

  return (
    <ModalSheet {...sheetProps}>
      <ChipRow wrap>
        {CAPACITY_CLASSES[kind].map((capacityClass) => (
          <Chip
            key={capacityClass.tonnage}
            label={formatCapacityClass(capacityClass)}
            selected={capacityClass.tonnage === tonnage}
            onPress={() => selectTonnage(capacityClass.tonnage)}
          />
        ))}
      </ChipRow>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            control={form.control}
            name="tonnage"
            type="decimal"
            label={t('common.otherTonnage')}
            onSubmitEditing={applyTypedTonnage}
          />
        </View>
        <ActionButton variant="secondary" label={t('common.apply')} onPress={applyTypedTonnage} style={styles.button} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  button: { minHeight: sizes.field, minWidth: 88 },
});
