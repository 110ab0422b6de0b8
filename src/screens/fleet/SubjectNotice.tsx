import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { useFleetSummary } from '@/hooks/useFleet';
import type { Subject } from '@/services/fleetService';

/** Shows what blocks offers and cannot be resolved by an upload: a rejection, or a verified unit with no operator. */
export function SubjectNotice({ subject }: { subject: Subject }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAnyOperator = Boolean(useFleetSummary().data?.operatorCount);

  if (subject.rejectReason) {
    return <NoticeRow flush tone="error" icon={Ban} text={t('fleet.rejected')} detail={subject.rejectReason} />;
  }
  if (!('hasOperator' in subject) || subject.hasOperator || subject.verification !== 'verified') return null;

  const showOperators = {
    label: t('fleet.segments.operators'),
    onPress: () =>
      navigation.navigate('Main', { screen: 'MyEquipment', params: { segment: 'operators' } }, { pop: true }),
  };
  const addOperator = { label: t('common.add'), icon: Plus, onPress: () => navigation.navigate('OperatorForm') };
  return (
    <NoticeRow
      flush
      tone="info"
      icon={UserRoundX}
      text={t('fleet.reasons.noOperator')}
      action={hasAnyOperator ? showOperators : addOperator}
    />
  );
}
