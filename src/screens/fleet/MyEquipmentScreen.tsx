import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { TitleHeader } from '@/components/common/TitleHeader';
import { useFleetSummary, useOwnEquipmentList, useOwnOperatorList } from '@/hooks/useFleet';
import type { TabScreenProps } from '@/navigation/types';
import { SubjectList } from './SubjectList';

export function MyEquipmentScreen({ navigation, route }: TabScreenProps<'MyEquipment'>): ReactElement {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'equipment';
  const summary = useFleetSummary().data;
  const lists = {
    equipment: {
      subjectType: 'equipment',
      query: useOwnEquipmentList(),
      onAdd: () => navigation.navigate('EquipmentForm'),
      onOpen: (equipmentId: string) => navigation.navigate('OwnEquipment', { equipmentId }),
    },
    operators: {
      subjectType: 'operator',
      query: useOwnOperatorList(),
      onAdd: () => navigation.navigate('OperatorForm'),
      onOpen: (operatorId: string) => navigation.navigate('OwnOperator', { operatorId }),
    },
  } as const;
  const list = lists[segment];
  const isEmpty = list.query.data?.length === 0;

  return (
    <Screen>
      <TitleHeader
        title={t('fleet.title')}
        trailing={
          !isEmpty && (
            <ActionButton
              size="small"
              icon={Plus}
              label={t('common.add')}
              accessibilityLabel={t(`fleet.${list.subjectType}.add`)}
              onPress={list.onAdd}
            />
          )
        }
      />
      <SegmentedTabs
        segments={[
          { value: 'equipment', label: t('fleet.segments.equipment'), count: summary?.equipmentCount },
          { value: 'operators', label: t('fleet.segments.operators'), count: summary?.operatorCount },
        ]}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
      <SubjectList key={segment} {...list} />
    </Screen>
  );
}
