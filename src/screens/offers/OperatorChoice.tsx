import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { NoticeRow } from '@/components/common/NoticeRow';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Offer } from '@/services/offerService';

interface OperatorChoiceProps {
  operators: Offer['eligibleOperators'];
  selectedId: string | undefined;
  onSelect: (operatorId: string) => void;
}

export function OperatorChoice({ operators, selectedId, onSelect }: OperatorChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (operators.length === 0) {
    return (
      <NoticeRow
        tone="warning"
        icon={UserX}
        text={t('requests.errors.noEligibleOperator')}
        detail={t('requests.offer.noOperatorHint')}
      />
    );
  }
  return (
    <Card>
      <View role="radiogroup" aria-label={t('requests.offer.operator')}>
        {operators.map(({ id, name, documentsValidUntil }) => (
          <ChoiceRow
            key={id}
            role="radio"
            label={name}
            description={
              documentsValidUntil
                ? t('requests.offer.operatorValidUntil', { date: formatDate(documentsValidUntil, 'long') })
                : undefined
            }
            checked={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </Card>
  );
}
