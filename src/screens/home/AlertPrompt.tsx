import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '@/adapters/registry';
import { ActionButton } from '@/components/common/ActionButton';
import { IconText } from '@/components/common/IconText';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { colors, spacing } from '@/constants/theme';
import { useAlertPermission } from '@/hooks/useAlertPermission';

/** Says what alerts are for before the system asks, because iOS asks only once. */
export function AlertPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const { showSnackbar, confirm } = useFeedback();
  const { shouldPrompt, requestPermission, dismissPrompt } = useAlertPermission();
  if (!shouldPrompt) return null;

  async function enableAlerts(): Promise<void> {
    if (await requestPermission()) return showSnackbar({ message: t('tasks.alerts.enabled'), variant: 'success' });
    const shouldOpenSettings = await confirm({
      title: t('tasks.alerts.denied'),
      message: t('tasks.alerts.deniedDetail'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('tasks.alerts.dismiss'),
    });
    if (shouldOpenSettings) await linking.openSettings();
  }

  return (
    <View style={styles.prompt}>
      <IconText icon={BellRing} text={t('tasks.alerts.prompt')} variant="label" color="text" />
      <View style={styles.buttons}>
        <ActionButton label={t('tasks.alerts.dismiss')} variant="text" size="small" onPress={dismissPrompt} />
        <ActionButton label={t('tasks.alerts.enable')} variant="secondary" size="small" onPress={enableAlerts} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
