import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, durations, radii } from '@/constants/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height, radius = radii.badge }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durations.skeleton / 2 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return <Animated.View style={[styles.block, { width, height, borderRadius: radius }, pulseStyle]} />;
}

const styles = StyleSheet.create({ block: { backgroundColor: colors.skeleton } });
