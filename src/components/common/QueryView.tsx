import type { ReactElement, ReactNode } from 'react';
import { QueryPlaceholder } from './QueryPlaceholder';
import type { QueryState } from './queryState';
import { ScrollContent } from './ScrollContent';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactElement;
}

/** Fills the rest of a screen with a query's loading, failed or loaded state. */
export function QueryView<Data>({ query, children, skeleton }: QueryViewProps<Data>): ReactElement {
  if (query.data === undefined) {
    return (
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </ScrollContent>
    );
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
