import type { ReactElement } from 'react';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { useDispatch } from '@/hooks/useDispatches';
import type { Dispatch } from '@/services/dispatchService';

interface DispatchFormScreenProps {
  dispatchId: string;
  title: string;
  children: (dispatch: Dispatch) => ReactElement;
}

/** Loads the dispatch for a form whose initial values come from it. */
export function DispatchFormScreen({ dispatchId, title, children }: DispatchFormScreenProps): ReactElement {
  const query = useDispatch(dispatchId);
  return (
    <Screen background="surface">
      <NavigationHeader leading="close" title={title} subtitle={query.data?.terms.site.name} />
      <QueryView query={query} skeleton={<SkeletonPage isForm blockHeights={[60, 60, 60, 110]} />}>
        {children}
      </QueryView>
    </Screen>
  );
}
