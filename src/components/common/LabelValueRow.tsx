import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';
import { AppText } from './AppText';

interface LabelValueRowProps {
  label: string;
  value: string;
  /** For a total. */
  emphasized?: boolean;
}

export function LabelValueRow({ label, value, emphasized = false }: LabelValueRowProps): ReactElement {
  const canWrap = useIsTextEnlarged();
  return (
    <View style={[styles.row, canWrap && styles.wrappingRow]}>
      <AppText variant="bodySmall" color="textSecondary" style={!canWrap && styles.label}>
        {label}
      </AppText>
      <AppText
        variant={emphasized ? 'title' : 'value'}
        align="right"
        style={canWrap ? styles.wrappingValue : styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', columnGap: spacing.lg, paddingVertical: 2 },
  wrappingRow: { flexWrap: 'wrap' },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
  wrappingValue: { flexGrow: 1, flexShrink: 1 },
});
