import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconText } from '@/components/common/IconText';
import { DocumentBadge } from '@/components/dispatch/DocumentBadge';
import { useDocumentLabels } from '@/components/dispatch/useDocumentLabels';
import { DocumentRow } from '@/components/equipment/DocumentRow';
import { EquipmentThumbnail } from '@/components/equipment/EquipmentThumbnail';
import { colors, iconSizes, spacing } from '@/constants/theme';
import { useEventTimeFormatter } from '@/hooks/useEventTimeFormatter';
import { useFormatters } from '@/hooks/useFormatters';
import type { ApprovalRequest } from '@/services/documentService';

export function ApprovalCard({ request, onPress }: { request: ApprovalRequest; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatEquipment, formatDateRange } = useFormatters();
  const formatEventTime = useEventTimeFormatter();
  const { title, versionLabel } = useDocumentLabels()(request);
  const hire = `${formatEquipment(request.kind, request.tonnage)} · ${formatDateRange(request.startDate, request.endDate)}`;

  return (
    <Card onPress={onPress} style={styles.card}>
      <DocumentRow title={title} subtitle={versionLabel} trailing={<DocumentBadge document={request} />} />
      <View style={styles.row}>
        <View style={styles.facts}>
          <IconText icon={MapPin} text={request.siteName} numberOfLines={2} />
          <IconText icon={Truck} text={hire} />
        </View>
        <EquipmentThumbnail kind={request.kind} size="small" />
      </View>
      <Divider />
      <View style={[styles.row, styles.footer]}>
        <AppText variant="note" color="textSecondary" style={styles.facts}>
          {`${request.requestedByName} · ${formatEventTime(request.requestedAt)}`}
        </AppText>
        <AppText variant="chip">
          {t(request.approval === 'pending' ? 'dispatches.approvals.review' : 'dispatches.approvals.open')}
        </AppText>
        <ChevronRight size={iconSizes.small} color={colors.textSecondary} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  facts: { flex: 1, gap: 2 },
  footer: { paddingTop: spacing.xs, paddingBottom: 0 },
});
