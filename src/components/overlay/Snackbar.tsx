import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { colors, durations, iconSizes, radii, shadows, sizes, spacing } from '@/constants/theme';
import type { SnackbarOptions } from './feedbackContext';

const ICONS = { success: CircleCheck, error: OctagonX, offline: CloudOff };
/** Clears a tab bar or an action footer. */
const BOTTOM_OFFSET = sizes.button + spacing.xxxl;

interface SnackbarProps {
  options: SnackbarOptions;
  onHide: () => void;
}

export function Snackbar({ options, onHide }: SnackbarProps): ReactElement {
  const { message, detail, variant = 'success', action } = options;
  const { bottom } = useSafeAreaInsets();
  const Icon = ICONS[variant];
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, options.action ? durations.snackbarWithAction : durations.snackbar);
    return () => clearTimeout(timer);
  }, [options, onHide]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.position, !action && styles.passive, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View role="alert" entering={FadeIn.duration(durations.transition)} style={styles.bar}>
        <Icon size={iconSizes.large} color={colors.accent} />
        <View style={styles.texts}>
          <AppText variant="strong" color="onInverse">
            {message}
          </AppText>
          {detail ? (
            <AppText variant="bodySmall" color="onInverseSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
        {action && (
          <AppPressable
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="strong" color="accent">
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    ...shadows.floating,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  passive: { pointerEvents: 'none' },
});
