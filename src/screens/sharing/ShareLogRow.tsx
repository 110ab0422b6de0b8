import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { StatusBadge, type StatusAppearance } from '@/components/common/StatusBadge';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useRevokeLink } from '@/hooks/useSharing';
import type { ShareLog } from '@/services/sharingService';
import { ChannelIcon } from './ChannelIcon';

const STATUS_APPEARANCES = {
  queued: { tone: 'info', icon: Hourglass },
  sent: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'error', icon: OctagonAlert },
  expired: { tone: 'neutral', icon: Clock },
  revoked: { tone: 'neutral', icon: Ban },
} satisfies Record<string, StatusAppearance>;

function getDisplayStatus({ deliveryStatus, link }: ShareLog): keyof typeof STATUS_APPEARANCES {
  return link && link.status !== 'active' && deliveryStatus !== 'failed' ? link.status : deliveryStatus;
}

function RevokeButton({ shareLog: { id, recipient } }: { shareLog: ShareLog }): ReactElement {
  const { t } = useTranslation();
  const revokeAction = useRevokeLink({
    successMessage: t('sharing.log.revoked'),
    confirmation: {
      title: t('sharing.log.revokeTitle'),
      message: t('sharing.log.revokeMessage', { recipient }),
      confirmLabel: t('sharing.log.revokeConfirm'),
      icon: Ban,
      destructive: true,
    },
  });

  return (
    <ActionButton
      variant="secondary"
      size="small"
      label={t('sharing.log.revoke')}
      accessibilityLabel={t('sharing.log.revokeLabel', { recipient })}
      loading={revokeAction.isPending}
      onPress={() => revokeAction.run(id)}
    />
  );
}

export function ShareLogRow({ shareLog }: { shareLog: ShareLog }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { channel, recipient, docIds, senderName, sentAt, link, allowedActions } = shareLog;
  const status = getDisplayStatus(shareLog);
  return (
    <View style={styles.row}>
      <ChannelIcon channel={channel} />
      <View style={styles.content}>
        <AppText variant="strong">{recipient || t(`sharing.channels.${channel}`)}</AppText>
        <AppText variant="note" color="textSecondary">
          {[t('sharing.fileCount', { count: docIds.length }), senderName, formatDateTime(sentAt)].join(' · ')}
        </AppText>
        <View style={styles.statusRow}>
          <View style={styles.status}>
            <StatusBadge {...STATUS_APPEARANCES[status]} label={t(`sharing.log.statuses.${status}`)} />
            {link && (status === 'sent' || status === 'queued' || status === 'failed') && (
              <AppText variant="caption" color="textSecondary">
                {t(`sharing.log.hints.${status}`, { time: formatDateTime(link.expiresAt) })}
              </AppText>
            )}
          </View>
          {allowedActions.includes('revoke') && <RevokeButton shareLog={shareLog} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  status: { flex: 1, gap: spacing.xs },
});
