import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brandImages } from '@/assets/images';
import { colors } from '@/constants/theme';
import { BRAND_GRADIENT, Gradient } from './Gradient';

interface HeroHeaderProps {
  children: ReactNode;
  /** Height of the dark strip at the bottom that the skyline and the machines stand on. */
  groundHeight?: number;
  /** Continues a solid crimson bar above, which has already applied the top inset. */
  belowBar?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function HeroHeader({ children, groundHeight = 0, belowBar = false, style }: HeroHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: belowBar ? 0 : top }, style]}>
      <Gradient stops={BRAND_GRADIENT} direction={belowBar ? 'vertical' : 'diagonal'} />
      <Image aria-hidden source={brandImages.skyline} style={[styles.skyline, { bottom: groundHeight }]} />
      <View style={[styles.ground, { height: groundHeight }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.brandDark, overflow: 'hidden' },
  skyline: { position: 'absolute', right: 0, width: 312, height: 160, opacity: 0.1 },
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.onBrandShade },
});
