import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '@/components/catalog/FilterBar';
import { colors, spacing } from '@/constants/theme';

/** The filters under the header, shown when the map and its FilterToolbar are not. */
export function FilterStrip(): ReactElement {
  return (
    <View style={styles.strip}>
      <FilterBar />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: spacing.xs, paddingBottom: spacing.md, backgroundColor: colors.surface },
});
