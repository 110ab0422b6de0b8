import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { IconText } from '@/components/common/IconText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { StatusBadge } from '@/components/common/StatusBadge';
import { spacing } from '@/constants/theme';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import type { Site } from '@/services/siteService';
import { formatPhoneNumber } from '@/utils/numbers';

export function SiteCard({ site, onEdit }: { site: Site; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const callPhoneNumber = usePhoneCall();
  const { activeDispatchCount, openRequestCount } = site;
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        leading={<IconTile icon={MapPinned} tone="brand" />}
        title={site.name}
        subtitle={site.address}
        onPress={site.allowedActions.includes('edit') ? onEdit : undefined}
      />
      {activeDispatchCount + openRequestCount > 0 && (
        <View style={styles.badges}>
          {activeDispatchCount > 0 && (
            <StatusBadge
              tone="success"
              icon={CalendarCheck}
              label={t('sites.activeDispatchCount', { count: activeDispatchCount })}
            />
          )}
          {openRequestCount > 0 && (
            <StatusBadge tone="info" icon={Send} label={t('sites.openRequestCount', { count: openRequestCount })} />
          )}
        </View>
      )}
      <Divider />
      <View style={styles.manager}>
        <IconText
          icon={UserRound}
          color="textSecondary"
          text={`${site.managerName} · ${formatPhoneNumber(site.managerPhone)}`}
          style={styles.managerText}
        />
        <IconButton
          icon={Phone}
          label={t('sites.callManager', { name: site.managerName })}
          onPress={() => callPhoneNumber(site.managerPhone)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingBottom: spacing.sm },
  manager: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md, paddingBottom: spacing.xs },
  managerText: { flex: 1 },
});
