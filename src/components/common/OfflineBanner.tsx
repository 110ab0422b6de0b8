import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { formatTime } from '@/utils/dates';
import { IconText } from './IconText';

/** `updatedAt` is in epoch milliseconds, like a query's `dataUpdatedAt`. */
export function OfflineBanner({ updatedAt }: { updatedAt: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.banner}>
      <IconText
        icon={WifiOff}
        iconColor="text"
        variant="chip"
        text={t('common.offlineBanner', { time: formatTime(updatedAt) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.accent, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
