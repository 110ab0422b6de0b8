import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { StatusBadge } from '@/components/common/StatusBadge';
import { VerificationBadge } from '@/components/equipment/VerificationBadge';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerToday } from '@/hooks/useServerTime';
import type { Subject } from '@/services/fleetService';

/** The verification badge and the first qualifier that applies: paused, no offers, expiring soon or the expiry date. */
export function StatusLine({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentYear = useServerToday().slice(0, 'YYYY'.length);
  const { verification, documentsValidUntil, reasons } = subject;

  function renderNote(text: string): ReactElement {
    return (
      <AppText variant="note" color="textSecondary">
        {text}
      </AppText>
    );
  }

  function renderQualifier(): ReactElement | null {
    if ('active' in subject && !subject.active) {
      return <StatusBadge tone="neutral" icon={Pause} label={t('fleet.status.paused')} />;
    }
    if (verification === 'pending') return null;
    if (verification !== 'verified') return renderNote(t('fleet.status.noOffers'));
    if (reasons.some(({ code }) => code === 'expiringSoon')) {
      return <StatusBadge tone="warning" icon={TriangleAlert} label={t('fleet.status.expiringSoon')} />;
    }
    if (!documentsValidUntil) return null;
    const date = formatDate(documentsValidUntil, documentsValidUntil.startsWith(currentYear) ? 'short' : 'long');
    return renderNote(t('fleet.status.until', { date }));
  }

  return (
    <View style={styles.line}>
      <VerificationBadge verification={verification} />
      {renderQualifier()}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
