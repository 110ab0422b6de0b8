import { useNavigation } from '@react-navigation/native';
import ClipboardClock from 'lucide-react-native/icons/clipboard-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { NoticeRow } from '@/components/common/NoticeRow';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schema } from '@/services/apiTypes';
import { StatementBadge } from './StatementBadge';

interface StatementCardProps {
  statement: Schema<'StatementSummary'>;
  title: string;
  subtitle: string;
  amount: number;
}

export function StatementCard({ statement, title, subtitle, amount }: StatementCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWon, formatDate } = useFormatters();
  const navigation = useNavigation();
  const { siteId, supplierId, month, dueDate, unconfirmedCount } = statement;

  return (
    <Card padded={false} onPress={() => navigation.navigate('StatementDetail', { siteId, supplierId, month })}>
      <View style={styles.body}>
        <View style={styles.row}>
          <AppText variant="heading" style={styles.flexible}>
            {title}
          </AppText>
          <StatementBadge status={statement.status} />
        </View>
        <AppText variant="bodySmall" color="textSecondary">
          {subtitle}
        </AppText>
        <View style={styles.divider}>
          <Divider />
        </View>
        <View style={styles.row}>
          <AppText variant="note" color="textSecondary" style={styles.flexible}>
            {dueDate ? t('billing.dueDate', { date: formatDate(dueDate) }) : ''}
          </AppText>
          <AppText variant="title">{formatWon(amount)}</AppText>
        </View>
      </View>
      {unconfirmedCount > 0 && (
        <NoticeRow
          flush
          tone="warning"
          icon={ClipboardClock}
          text={t('billing.unconfirmedCount', { count: unconfirmedCount })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  divider: { paddingVertical: spacing.sm },
});
