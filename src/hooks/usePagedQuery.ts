import {
  useInfiniteQuery,
  type InfiniteData,
  type InfiniteQueryPageParamsOptions,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@/services/apiTypes';

type Cursor = string | undefined;

interface PagedQueryOptions<Item> extends Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> {
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<Page<Item>>;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** The options of an infinite query that follow `nextCursor`. */
export const CURSOR_PAGING: InfiniteQueryPageParamsOptions<Page<unknown>, Cursor> = {
  initialPageParam: undefined,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** An infinite query over an `{ items, nextCursor }` list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, Cursor>({
    ...options,
    ...CURSOR_PAGING,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    select: flattenPages,
  });
}
