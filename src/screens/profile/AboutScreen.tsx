import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { brandImages } from '@/assets/images';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { radii, spacing } from '@/constants/theme';
import { version } from '../../../package.json';

const CREDITS = ['regions', 'fonts', 'icons'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationHeader title={t('account.about.title')} />
      <ScrollContent>
        <View style={styles.identity}>
          <Image aria-hidden source={brandImages.appIcon} style={styles.icon} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t('account.about.version', { version })}
          </AppText>
        </View>
        <SectionHeader title={t('account.about.credits')} />
        <RowGroup>
          {CREDITS.map((credit) => (
            <View key={credit} style={styles.credit}>
              <ListRow title={t(`account.about.${credit}`)} subtitle={t(`account.about.${credit}Credit`)} />
            </View>
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxl },
  icon: { width: 88, height: 88, borderRadius: radii.sheet, marginBottom: spacing.sm },
  credit: { paddingVertical: spacing.xs },
});
