import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';

/** Continues a crimson header while iOS bounces at the top. Render it before a scroll view with opaque content. */
export function OverscrollBackdrop(): ReactElement {
  return <View style={styles.backdrop} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%', backgroundColor: colors.brand },
});
