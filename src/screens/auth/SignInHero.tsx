import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { kindImages } from '@/assets/images';
import { AppText } from '@/components/common/AppText';
import { HeroHeader } from '@/components/common/HeroHeader';
import { Wordmark } from '@/components/common/Wordmark';
import { radii, spacing } from '@/constants/theme';

const GROUND_HEIGHT = radii.sheet + spacing.lg;
/** On a shorter window the full drawing would push the sign-in button out of view. */
const MIN_HEIGHT_FOR_FULL_DRAWING = 760;

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_DRAWING;
  return (
    <HeroHeader groundHeight={GROUND_HEIGHT} style={styles.hero}>
      <View style={styles.texts}>
        <Wordmark iconSize={44} />
        <AppText variant={isCompact ? 'title' : 'display'} color="onBrand" maxFontSizeMultiplier={1.2}>
          {t('account.signIn.tagline')}
        </AppText>
      </View>
      <View aria-hidden style={[styles.drawing, isCompact && styles.compactDrawing]}>
        <Image source={kindImages.excavator} style={isCompact ? styles.compactExcavator : styles.excavator} />
        {!isCompact && <Image source={kindImages.dump} style={styles.dumpTruck} />}
      </View>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: GROUND_HEIGHT },
  texts: { paddingHorizontal: spacing.xxl, paddingTop: spacing.lg, paddingBottom: spacing.sm, gap: spacing.xl },
  drawing: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', marginBottom: -10 },
  compactDrawing: { justifyContent: 'flex-end', marginTop: -spacing.md, marginRight: spacing.sm, marginBottom: -6 },
  compactExcavator: { width: 96, height: 64 },
  excavator: { width: 222, height: 148 },
  dumpTruck: { width: 138, height: 92, marginBottom: 4 },
});
