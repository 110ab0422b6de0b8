import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, tones, typography, type ColorName, type TextVariant, type Tone } from '@/constants/theme';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes the tone's foreground colour in place of `color`. */
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: tone ? tones[tone].foreground : colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
