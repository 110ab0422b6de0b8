import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';

interface LabelValueRowProps {
  label: string;
  value: string;
  /** For a total. */
  emphasized?: boolean;
}

export function LabelValueRow({ label, value, emphasized = false }: LabelValueRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="bodySmall" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant={emphasized ? 'title' : 'value'} align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg, paddingVertical: 2 },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
