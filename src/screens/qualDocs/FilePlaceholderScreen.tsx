import type { ReactElement } from 'react';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { QueryPlaceholder } from '@/components/common/QueryPlaceholder';
import type { QueryState } from '@/components/common/queryState';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonPage } from '@/components/common/SkeletonPage';

/** The loading or failed state of a screen that shows an uploaded file. */
export function FilePlaceholderScreen({ title, query }: { title: string; query: QueryState<unknown> }): ReactElement {
  return (
    <Screen>
      <NavigationHeader leading="close" title={title} />
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton={<SkeletonPage blockHeights={[60, 280, 60]} />} />
      </ScrollContent>
    </Screen>
  );
}
