import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, durations, radii, shadows, spacing } from '@/constants/theme';
import { useSheetStack } from './feedbackContext';
import { useBackButton } from './useBackButton';

interface SheetFrameProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  /** Called when the closing animation has finished. */
  onHidden: () => void;
  children: ReactNode;
}

/** The scrim, motion, keyboard avoidance and modality of a sheet. */
export function SheetFrame({ visible, label, onClose, onHidden, children }: SheetFrameProps): ReactElement {
  const sheetId = useId();
  const { topSheetId, pushSheet } = useSheetStack();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const isTopSheet = visible && topSheetId === sheetId;

  useBackButton(isTopSheet, onClose);

  useEffect(() => {
    Keyboard.dismiss();
    if (visible) {
      progress.set(withTiming(1, { duration: durations.sheet, easing: Easing.out(Easing.cubic) }));
      return pushSheet(sheetId);
    }
    progress.set(
      withTiming(0, { duration: durations.transition }, (isFinished) => {
        if (isFinished) scheduleOnRN(onHidden);
      }),
    );
    return undefined;
  }, [visible, progress, pushSheet, sheetId, onHidden]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }), [progress]);
  const sheetStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: (1 - progress.get()) * height }] }),
    [progress, height],
  );

  return (
    <View aria-hidden={!isTopSheet} style={[styles.root, !visible && styles.inert]}>
      <Animated.View style={[styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[styles.fill, { minHeight: top + spacing.xxl }]}
        />
        <Animated.View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom + spacing.md }, sheetStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    ...shadows.sheet,
  },
});
