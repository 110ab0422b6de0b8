import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { ButtonRow, type ButtonRowProps } from '@/components/common/ButtonRow';
import { IconTile } from '@/components/common/IconTile';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

interface MaskFooterProps extends ButtonRowProps {
  /** Set while the file needs review. */
  reviewDeadline: string | null;
}

export function MaskFooter({ reviewDeadline, ...buttons }: MaskFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <View style={styles.notice}>
        <IconTile icon={Lock} tone="warning" />
        <View style={styles.texts}>
          <AppText variant="strong">
            {t(reviewDeadline ? 'fleet.mask.privateTitle' : 'fleet.mask.permanentTitle')}
          </AppText>
          <AppText variant="note" color="textSecondary">
            {reviewDeadline
              ? t('fleet.mask.privateMessage', { deadline: formatDateTime(reviewDeadline) })
              : t('fleet.mask.permanentMessage')}
          </AppText>
        </View>
      </View>
      <ButtonRow {...buttons} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  notice: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
