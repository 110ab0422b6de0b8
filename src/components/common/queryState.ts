import type { FetchStatus } from '@tanstack/react-query';

/** The part of a TanStack query result that the state views read. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

/** Returns why the last fetch gave no result, or null. A running retry hides the earlier failure. */
export function getQueryFailure({ error, fetchStatus }: QueryState<unknown>): unknown {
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
