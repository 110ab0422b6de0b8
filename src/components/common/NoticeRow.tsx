import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, radii, sizes, spacing, tones, type Tone } from '@/constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface NoticeRowProps {
  tone: Tone;
  icon: LucideIcon;
  text: string;
  detail?: string;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
  /** Square corners, for a strip across a card or a screen. */
  flush?: boolean;
}

export function NoticeRow({ tone, icon: Icon, text, detail, action, flush = false }: NoticeRowProps): ReactElement {
  return (
    <View style={[styles.row, !flush && styles.rounded, { backgroundColor: tones[tone].background }]}>
      <Icon size={20} color={tones[tone].foreground} />
      <View style={styles.texts}>
        <AppText variant="label" tone={tone}>
          {text}
        </AppText>
        {detail ? (
          <AppText variant="caption" color={tone === 'neutral' ? 'textSecondary' : 'text'}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && (
        <AppPressable onPress={() => action.onPress()} style={styles.action}>
          {action.icon && <action.icon size={iconSizes.small} color={colors.text} />}
          <AppText variant="label">{action.label}</AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  rounded: { borderRadius: radii.field },
  texts: { flex: 1, paddingVertical: 10, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
