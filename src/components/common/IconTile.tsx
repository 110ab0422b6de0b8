import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '@/constants/theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'neutral', size = 44 }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].background }]}>
      <Icon size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.field, alignItems: 'center', justifyContent: 'center' },
});
