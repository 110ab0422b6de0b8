import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  /** `light` is for a crimson background. */
  variant?: 'dark' | 'light';
}

export function Avatar({ name, size = 44, variant = 'dark' }: AvatarProps): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.circle, styles[variant], { width: size, height: size }]}>
      <AppText
        variant="strong"
        color={variant === 'dark' ? 'onInverse' : 'brand'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
  dark: { backgroundColor: colors.inverse },
  light: { backgroundColor: colors.surface },
});
