import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/constants/theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Quiet text at the right edge. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, paddingTop: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
});
