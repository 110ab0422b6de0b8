import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines. Otherwise the row scrolls sideways, and has its own gutters. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap = false }: ChipRowProps): ReactElement {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
