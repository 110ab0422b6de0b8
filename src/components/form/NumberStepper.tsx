import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/theme';
import { FieldMessage } from './FieldMessage';
import { useField, type FieldProps } from './useField';

interface NumberStepperProps<Values extends FieldValues> extends FieldProps<Values> {
  min: number;
  max: number;
  step?: number;
  unit: string;
  disabled?: boolean;
}

export function NumberStepper<Values extends FieldValues>({
  min,
  max,
  step = 1,
  unit,
  disabled = false,
  ...fieldProps
}: NumberStepperProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, label, errorMessage } = useField(fieldProps);
  const value: number = field.value ?? min;
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        <IconButton
          icon={Minus}
          variant="filled"
          label={t('common.decrease', { label })}
          disabled={disabled || value <= min}
          onPress={() => field.onChange(Math.max(min, value - step))}
        />
        <AppText variant="title" align="center" aria-live="polite" style={styles.value}>
          {value}
          <AppText variant="bodySmall" color="textSecondary">
            {` ${unit}`}
          </AppText>
        </AppText>
        <IconButton
          icon={Plus}
          variant="filled"
          label={t('common.increase', { label })}
          disabled={disabled || value >= max}
          onPress={() => field.onChange(Math.min(max, value + step))}
        />
      </View>
      <FieldMessage errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  value: { minWidth: 84 },
});
