import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { LabelValueRow } from '@/components/common/LabelValueRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useOwnOperator } from '@/hooks/useFleet';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { getSeoulDate } from '@/utils/dates';
import { formatPhoneNumber } from '@/utils/numbers';
import { SubjectDetail } from './SubjectDetail';

export function OwnOperatorScreen({ navigation, route }: ScreenProps<'OwnOperator'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useOwnOperator(route.params.operatorId);
  const openForm = (): void => navigation.navigate('OperatorForm', route.params);
  return (
    <Screen>
      <NavigationHeader
        title={t('fleet.operator.title')}
        trailing={
          query.data && (
            <ActionButton variant="text" size="small" icon={Pencil} label={t('common.edit')} onPress={openForm} />
          )
        }
      />
      <QueryView query={query} skeleton={<SkeletonPage blockHeights={[104, 200, 120]} />}>
        {(operator) => (
          <SubjectDetail subject={operator} onRefresh={query.refetch}>
            <LabelValueRow
              label={t('fleet.operator.phone')}
              value={operator.phone ? formatPhoneNumber(operator.phone) : t('common.none')}
            />
            <LabelValueRow
              label={t('fleet.operator.licenses')}
              value={operator.licenseKinds.map((kind) => t(`common.licenses.${kind}`)).join('\n')}
            />
            <LabelValueRow
              label={t('fleet.operator.consentConfirmed')}
              value={formatDate(getSeoulDate(operator.consentConfirmedAt), 'long')}
            />
          </SubjectDetail>
        )}
      </QueryView>
    </Screen>
  );
}
