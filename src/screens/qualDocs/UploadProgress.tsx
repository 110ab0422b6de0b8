import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { colors, radii, spacing } from '@/constants/theme';

export function UploadProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const percent = Math.floor(progress * 100);
  const label = progress < 1 ? t('fleet.upload.sending', { percent }) : t('fleet.upload.scanning');
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.panel}>
      <View style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.brand} />
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.fill },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  track: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.outlineSubtle },
  bar: { height: 8, borderRadius: radii.full, backgroundColor: colors.inverse },
});
