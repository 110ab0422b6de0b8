import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';

interface SelectionMarkProps {
  checked: boolean;
  shape?: 'radio' | 'checkbox';
  size?: number;
}

export function SelectionMark({ checked, shape = 'radio', size = 28 }: SelectionMarkProps): ReactElement {
  return (
    <View style={[styles.mark, styles[shape], checked && styles.checked, { width: size, height: size }]}>
      {checked && <Check size={size * 0.6} color={colors.onInverse} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: radii.full },
  checkbox: { borderRadius: radii.badge },
  checked: { backgroundColor: colors.inverse, borderColor: colors.inverse },
});
