import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useOwnOperator } from '@/hooks/useFleet';
import type { ScreenProps } from '@/navigation/types';
import { OperatorForm } from './OperatorForm';

function EditOperatorForm({ operatorId, onSaved }: { operatorId: string; onSaved: () => void }): ReactElement {
  const query = useOwnOperator(operatorId);
  return (
    <QueryView query={query} skeleton={<SkeletonPage isForm blockHeights={[60, 60, 180]} />}>
      {(operator) => <OperatorForm operator={operator} onSaved={onSaved} />}
    </QueryView>
  );
}

export function OperatorFormScreen({ navigation, route }: ScreenProps<'OperatorForm'>): ReactElement {
  const { t } = useTranslation();
  const operatorId = route.params?.operatorId;
  return (
    <Screen background="surface">
      <NavigationHeader leading="close" title={t(operatorId ? 'fleet.operator.edit' : 'fleet.operator.add')} />
      {operatorId ? (
        <EditOperatorForm operatorId={operatorId} onSaved={() => navigation.goBack()} />
      ) : (
        <OperatorForm onSaved={(id) => navigation.replace('OwnOperator', { operatorId: id })} />
      )}
    </Screen>
  );
}
