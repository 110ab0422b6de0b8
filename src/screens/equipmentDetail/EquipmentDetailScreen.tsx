import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionFooter } from '@/components/common/ActionFooter';
import { EmptyView } from '@/components/common/EmptyView';
import { IconButton } from '@/components/common/IconButton';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { StaleDataBanner } from '@/components/common/StaleDataBanner';
import { usePullToRefresh } from '@/components/common/usePullToRefresh';
import { colors, spacing, tones } from '@/constants/theme';
import { useListedEquipment } from '@/hooks/useCatalog';
import { useFormatters } from '@/hooks/useFormatters';
import { useNewRequest } from '@/hooks/useNewRequest';
import type { ScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/services/apiError';
import { EquipmentFacts } from './EquipmentFacts';
import { EquipmentScene } from './EquipmentScene';

export function EquipmentDetailScreen({ navigation, route }: ScreenProps<'EquipmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { top, bottom } = useSafeAreaInsets();
  const openNewRequest = useNewRequest();
  const query = useListedEquipment(route.params.equipmentId);
  const refreshControl = usePullToRefresh(query.refetch);
  const unit = query.data;
  const isUnlisted = hasErrorCode(query.error, 'notFound');

  if (!unit || isUnlisted) {
    return (
      <Screen>
        <NavigationHeader title={t('home.detail.title')} />
        <ScrollContent>
          {isUnlisted ? (
            <EmptyView
              illustration="matches"
              title={t('home.detail.unavailableTitle')}
              message={t('home.detail.unavailableMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} skeleton={<SkeletonPage blockHeights={[270, 104, 150]} />} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const canRequest = unit.allowedActions.includes('request');
  return (
    <Screen background="surface">
      <View style={{ height: top, backgroundColor: tones[unit.kind].background }} />
      <StaleDataBanner query={query} />
      <View style={styles.body}>
        <ScrollView refreshControl={refreshControl} contentContainerStyle={{ paddingBottom: canRequest ? 0 : bottom }}>
          <EquipmentScene kind={unit.kind} />
          <EquipmentFacts unit={unit} showRate={!canRequest} />
        </ScrollView>
        <View style={styles.backButton}>
          <IconButton variant="floating" icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
        </View>
      </View>
      {canRequest && (
        <ActionFooter
          summary={{ label: t('common.dailyRate'), value: formatWon(unit.dailyRate) }}
          primary={{ label: t('home.detail.request'), onPress: () => openNewRequest({ equipmentId: unit.id }) }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, backgroundColor: colors.surface },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.gutter },
});
