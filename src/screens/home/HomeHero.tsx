import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { kindImages } from '@/assets/images';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText, MAX_FONT_SCALE } from '@/components/common/AppText';
import { HeroHeader } from '@/components/common/HeroHeader';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/utils/numbers';
import { useMainAction } from './useMainAction';

/** The height by which the first card overlaps the hero. */
export const HERO_OVERLAP = 28;
const GROUND_HEIGHT = HERO_OVERLAP + 14;
const MAX_MACHINE_WIDTH = 240;
/** The width that the text and the button need beside the machine. */
const TEXT_COLUMN_WIDTH = 180;

export function HomeHero({ unitCount }: { unitCount: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const { label, icon, onPress } = useMainAction();
  const { width, fontScale } = useWindowDimensions();
  const machineWidth = Math.min(MAX_MACHINE_WIDTH, width - TEXT_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE));
  return (
    <HeroHeader belowBar groundHeight={GROUND_HEIGHT}>
      <Image
        aria-hidden
        source={kindImages.excavator}
        style={[styles.machine, { width: machineWidth, height: (machineWidth * 2) / 3 }]}
      />
      <View style={styles.texts}>
        <AppText variant="hero" color="onBrand">
          {formatCount(unitCount)}
          <AppText variant="button" color="onBrand" style={styles.unit}>
            {` ${t('home.unit', { count: unitCount ?? 0 })}`}
          </AppText>
        </AppText>
        <AppText variant="bodySmall" color="onBrandSecondary">
          {t('home.heroMessage')}
        </AppText>
        <ActionButton variant="light" size="small" label={label} icon={icon} onPress={onPress} style={styles.button} />
      </View>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  machine: { position: 'absolute', right: spacing.xs, bottom: GROUND_HEIGHT - 12 },
  texts: { alignItems: 'flex-start', paddingHorizontal: spacing.gutter, paddingBottom: GROUND_HEIGHT + spacing.md },
  unit: { letterSpacing: 0 },
  button: { marginTop: spacing.md },
});
