import type { FetchStatus } from '@tanstack/react-query';
import { ApiError } from '@/services/apiError';

/** The part of a TanStack query result that the state views read. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

/** Returns why the last fetch gave no result, or null. A query that waits for the network counts as offline. */
export function getQueryFailure({ error, fetchStatus }: QueryState<unknown>): unknown {
  if (fetchStatus === 'paused') return new ApiError('offline');
  return fetchStatus === 'fetching' ? null : error;
}

/** A list query. The paging members are absent when the API returns the whole list at once. */
export interface PagedQueryState<Item> extends QueryState<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

export function loadNextPage(query: PagedQueryState<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
}
