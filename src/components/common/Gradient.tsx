import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/constants/theme';

export const BRAND_GRADIENT = [colors.brand, colors.brandDark, colors.brandDeep];

interface GradientProps {
  stops: readonly string[];
  direction?: 'diagonal' | 'vertical';
}

/** Fills its parent with evenly spaced `stops`, starting at the top. */
export function Gradient({ stops, direction = 'diagonal' }: GradientProps): ReactElement {
  const slant = direction === 'diagonal' ? 0.5 : 0;
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0.5 - slant / 2} y1={0} x2={0.5 + slant / 2} y2={1}>
            {stops.map((color, index) => (
              <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
