import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { AppText } from './AppText';

export function CountBadge({ count }: { count: number | string }): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="counter" color="onInverse" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    alignItems: 'center',
    backgroundColor: colors.inverse,
  },
});
