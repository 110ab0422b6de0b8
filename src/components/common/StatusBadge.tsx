import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSizes, radii, spacing, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';

export interface StatusAppearance {
  tone: Tone;
  icon: LucideIcon;
}

export function StatusBadge({ tone, icon: Icon, label }: StatusAppearance & { label: string }): ReactElement {
  // The outer row keeps the badge at its own width in a column, and lets a row centre it.
  return (
    <View style={styles.wrapper}>
      <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
        <Icon size={iconSizes.badge} color={tones[tone].foreground} strokeWidth={2.25} />
        <AppText variant="badge" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
