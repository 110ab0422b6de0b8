import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { brandImages } from '@/assets/images';
import { colors, fonts, spacing } from '@/constants/theme';
import { AppText } from './AppText';

/** The app's icon and name, for a crimson background. */
export function Wordmark({ iconSize = 30 }: { iconSize?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={[styles.iconFrame, { borderRadius: iconSize / 4 }]}>
        <Image aria-hidden source={brandImages.appIcon} style={{ width: iconSize, height: iconSize }} />
      </View>
      <AppText
        variant="button"
        color="onBrand"
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {t('common.wordmark')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  iconFrame: { borderWidth: 1, borderColor: colors.onBrandFill, overflow: 'hidden' },
  name: { fontFamily: fonts.extraBold, letterSpacing: 1.6, flexShrink: 1 },
});
