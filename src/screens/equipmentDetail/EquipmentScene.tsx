import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { brandImages, kindImages } from '@/assets/images';
import type { EquipmentKind } from '@/constants/equipment';
import { radii, tones } from '@/constants/theme';

/** The content's rounded corners cover the lower part of the ground. */
const GROUND_HEIGHT = radii.sheet + 16;

export function EquipmentScene({ kind }: { kind: EquipmentKind }): ReactElement {
  const { foreground, background } = tones[kind];
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: background }]}>
      <View style={[styles.ground, { backgroundColor: foreground }]} />
      <Image source={brandImages.skyline} style={styles.skyline} />
      <Image source={kindImages[kind]} style={styles.machine} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { height: 244, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, height: GROUND_HEIGHT, opacity: 0.18 },
  skyline: { position: 'absolute', right: 0, bottom: GROUND_HEIGHT, width: 390, height: 200, opacity: 0.75 },
  machine: { width: 276, height: 184, marginBottom: GROUND_HEIGHT - 17 },
});
