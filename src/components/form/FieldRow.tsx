import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useIsTextEnlarged } from '@/hooks/useIsTextEnlarged';

/** Puts fields side by side at equal widths, or one below the other when the text is enlarged. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useIsTextEnlarged();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={!isStacked && styles.cell}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.md },
  cell: { flex: 1 },
});
