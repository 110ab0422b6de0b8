import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { sizes, spacing } from '@/constants/theme';
import { SelectionMark } from './SelectionMark';

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  /** Quiet text at the right edge. */
  detail?: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function ChoiceRow({
  role,
  label,
  description,
  detail,
  checked,
  onPress,
  disabled = false,
}: ChoiceRowProps): ReactElement {
  return (
    <AppPressable role={role} aria-checked={checked} disabled={disabled} onPress={() => onPress()} style={styles.row}>
      <View style={disabled && styles.disabled}>
        <SelectionMark shape={role} checked={checked} />
      </View>
      <View style={styles.texts}>
        <AppText variant="value" color={disabled ? 'textTertiary' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="note" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {detail ? (
        <AppText variant="bodySmall" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  disabled: { opacity: 0.35 },
});
