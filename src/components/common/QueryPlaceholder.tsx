import type { ReactElement } from 'react';
import { FailureView } from './FailureView';
import { getQueryFailure, type QueryState } from './queryState';
import { SkeletonList } from './SkeletonList';

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  skeleton?: ReactElement;
}

/** What a query without data shows: its failure, or a skeleton while it loads. */
export function QueryPlaceholder({ query, skeleton = <SkeletonList /> }: QueryPlaceholderProps): ReactElement {
  const failure = getQueryFailure(query);
  return failure ? <FailureView error={failure} onRetry={() => void query.refetch()} /> : skeleton;
}
