import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedList } from '@/components/common/PagedList';
import { EquipmentCard } from '@/components/equipment/EquipmentCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useNewRequest } from '@/hooks/useNewRequest';
import { useRequests } from '@/hooks/useRequests';
import { RequestStatusBadge } from './RequestStatusBadge';

export function RequestList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatEquipment } = useFormatters();
  const openNewRequest = useNewRequest();
  const query = useRequests();
  const newRequestButton = {
    label: t('requests.newRequest'),
    icon: Plus,
    onPress: () => openNewRequest(),
  };

  return (
    <PagedList
      query={query}
      getKey={(request) => request.id}
      header={query.data?.length ? <ActionButton {...newRequestButton} /> : undefined}
      renderItem={(request) => (
        <EquipmentCard
          kind={request.kind}
          title={formatEquipment(request.kind, request.tonnage)}
          subtitle={request.siteName}
          onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
        >
          <RequestStatusBadge status={request.status} />
          <AppText variant="label">{formatDateRange(request.startDate, request.endDate)}</AppText>
        </EquipmentCard>
      )}
      empty={
        <EmptyView
          illustration="equipment"
          title={t('requests.list.emptyTitle')}
          message={t('requests.list.emptyMessage')}
          action={newRequestButton}
        />
      }
    />
  );
}
