import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';

export interface ButtonRowProps {
  primary: ActionButtonProps;
  secondary?: ActionButtonProps;
}

/** The main action, with an optional narrower one to its left. */
export function ButtonRow({ primary, secondary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && <ActionButton variant="secondary" style={styles.secondary} {...secondary} />}
      <ActionButton style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  secondary: { minWidth: '32%', maxWidth: '50%' },
  primary: { flex: 1 },
});
