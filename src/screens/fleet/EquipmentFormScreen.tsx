import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useOwnEquipment, useOwnEquipmentList } from '@/hooks/useFleet';
import type { ScreenProps } from '@/navigation/types';
import { EquipmentForm } from './EquipmentForm';

interface FormProps {
  onSaved: (equipmentId: string) => void;
}

function NewEquipmentForm({ onSaved }: FormProps): ReactElement {
  // Most owners park all their units in one yard.
  const newestEquipment = useOwnEquipmentList().data?.[0];
  return <EquipmentForm defaultBase={newestEquipment} onSaved={onSaved} />;
}

function EditEquipmentForm({ equipmentId, onSaved }: FormProps & { equipmentId: string }): ReactElement {
  const query = useOwnEquipment(equipmentId);
  return (
    <QueryView query={query} skeleton={<SkeletonPage isForm blockHeights={[180, 60, 60, 60]} />}>
      {(equipment) => <EquipmentForm equipment={equipment} defaultBase={equipment} onSaved={onSaved} />}
    </QueryView>
  );
}

export function EquipmentFormScreen({ navigation, route }: ScreenProps<'EquipmentForm'>): ReactElement {
  const { t } = useTranslation();
  const equipmentId = route.params?.equipmentId;
  return (
    <Screen background="surface">
      <NavigationHeader leading="close" title={t(equipmentId ? 'fleet.equipment.edit' : 'fleet.equipment.add')} />
      {equipmentId ? (
        <EditEquipmentForm equipmentId={equipmentId} onSaved={() => navigation.goBack()} />
      ) : (
        <NewEquipmentForm onSaved={(id) => navigation.replace('OwnEquipment', { equipmentId: id })} />
      )}
    </Screen>
  );
}
