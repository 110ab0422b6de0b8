import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large header of a tab's root screen. */
export function TitleHeader({ title, subtitle, trailing }: TitleHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <View style={styles.row}>
        <AppText role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {subtitle ? (
        <AppText variant="bodySmall" color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface, paddingHorizontal: spacing.gutter },
  row: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  subtitle: { paddingBottom: spacing.lg },
});
