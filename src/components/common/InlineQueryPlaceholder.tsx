import type { ReactElement } from 'react';
import { radii } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { InlineError } from './InlineError';
import { getQueryFailure, type QueryState } from './queryState';
import { Skeleton } from './Skeleton';

interface InlineQueryPlaceholderProps {
  query: QueryState<unknown>;
  /** The skeleton's height. */
  height: number;
}

/** QueryPlaceholder for one part of a screen: its failure takes a single row. */
export function InlineQueryPlaceholder({ query, height }: InlineQueryPlaceholderProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const failure = getQueryFailure(query);
  if (!failure) return <Skeleton height={height} radius={radii.field} />;
  return <InlineError message={getErrorMessage(failure)} onRetry={() => void query.refetch()} />;
}
