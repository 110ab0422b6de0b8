import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EquipmentThumbnail } from '@/components/equipment/EquipmentThumbnail';
import { colors, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { DispatchRequest } from '@/services/requestService';
import { RequestStatusBadge } from './RequestStatusBadge';
import { StatusTimeline } from './StatusTimeline';
import { listTimelineSteps } from './timelineSteps';

/** The first child of a scrolling list. It extends over the list's padding, to join the screen's header. */
export function RequestOverview({ request }: { request: DispatchRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatEquipment, formatWon } = useFormatters();
  const rate = t('requests.ratePerDay', { rate: formatWon(request.offeredRate) });
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <EquipmentThumbnail kind={request.kind} size="medium" />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading">
              {formatEquipment(request.kind, request.tonnage)}
            </AppText>
            <RequestStatusBadge status={request.status} />
          </View>
          <AppText variant="bodySmall" color="textSecondary">
            {request.siteName}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {`${formatDateRange(request.startDate, request.endDate)} · ${rate}`}
          </AppText>
        </View>
      </View>
      <StatusTimeline steps={listTimelineSteps(request)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.gutter,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
    gap: spacing.xl,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
