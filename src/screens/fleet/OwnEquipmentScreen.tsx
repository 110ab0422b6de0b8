import BellRing from 'lucide-react-native/icons/bell-ring';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useOwnEquipment, useSetEquipmentActive } from '@/hooks/useFleet';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import type { OwnEquipment } from '@/services/fleetService';
import { SubjectDetail } from './SubjectDetail';

function ReceiveOffersRow({ equipment }: { equipment: OwnEquipment }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const setActiveAction = useSetEquipmentActive(equipment.id);

  async function confirmPause(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('fleet.equipment.pauseTitle'),
      message: t('fleet.equipment.pauseMessage'),
      confirmLabel: t('fleet.equipment.pause'),
    });
    if (isConfirmed) setActiveAction.run(false);
  }

  return (
    <SwitchRow
      icon={BellRing}
      label={t('fleet.equipment.receiveOffers')}
      checked={equipment.active}
      onChange={(active) => (active ? setActiveAction.run(true) : void confirmPause())}
    />
  );
}

export function OwnEquipmentScreen({ navigation, route }: ScreenProps<'OwnEquipment'>): ReactElement {
  const { t } = useTranslation();
  const { formatWon, formatRegion } = useFormatters();
  const query = useOwnEquipment(route.params.equipmentId);
  const openForm = (): void => navigation.navigate('EquipmentForm', route.params);
  return (
    <Screen>
      <NavigationHeader
        title={t('fleet.segments.equipment')}
        trailing={
          query.data && (
            <ActionButton variant="text" size="small" icon={Pencil} label={t('common.edit')} onPress={openForm} />
          )
        }
      />
      <QueryView query={query} skeleton={<SkeletonPage blockHeights={[104, 200, 120]} />}>
        {(equipment) => (
          <SubjectDetail
            subject={equipment}
            onRefresh={query.refetch}
            setting={<ReceiveOffersRow equipment={equipment} />}
          >
            <LabelValueRow label={t('fleet.equipment.model')} value={equipment.model} />
            <LabelValueRow label={t('common.dailyRate')} value={formatWon(equipment.dailyRate)} />
            <LabelValueRow
              label={t('fleet.equipment.base')}
              value={formatRegion(equipment.region, equipment.district)}
            />
          </SubjectDetail>
        )}
      </QueryView>
    </Screen>
  );
}
