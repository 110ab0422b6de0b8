import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { kindImages } from '@/assets/images';
import type { EquipmentKind } from '@/constants/equipment';
import { radii, tones } from '@/constants/theme';

const SIZES = {
  small: { width: 68, height: 52 },
  medium: { width: 84, height: 70 },
  large: { width: 96, height: 84 },
};

interface EquipmentThumbnailProps {
  kind: EquipmentKind;
  size?: keyof typeof SIZES;
}

export function EquipmentThumbnail({ kind, size = 'large' }: EquipmentThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, SIZES[size], { backgroundColor: tones[kind].background }]}>
      <Image source={kindImages[kind]} resizeMode="contain" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.field, alignItems: 'center', justifyContent: 'center' },
  image: { width: '92%', height: '92%' },
});
