import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';

/** Above this, a date or a time range no longer fits half a row. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.15;

/** Puts fields side by side at equal widths, or one below the other when the text is enlarged. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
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
