import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, durations, radii, type ColorName } from '@/constants/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  color?: ColorName;
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.badge,
  color = 'skeleton',
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durations.skeleton / 2 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View style={[{ width, height, borderRadius: radius, backgroundColor: colors[color] }, pulseStyle]} />
  );
}
