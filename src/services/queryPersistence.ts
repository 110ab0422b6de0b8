import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { getAdapters } from '@/adapters/registry';
import { version } from '../../package.json';

/** Bounds the stored value: every filter combination is a query of its own. */
const MAX_QUERY_COUNT = 40;
/** A restored list refetches its pages one after another, and shows nothing new until the last has arrived. */
const MAX_PAGE_COUNT = 3;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Stores each query as its last successful fetch, so that a failed refetch is not restored as an error. */
function serializeClient(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    key: 'queryCache',
    storage: {
      getItem: (key) => getAdapters().storage.getItem(key),
      setItem: (key, value) => getAdapters().storage.setItem(key, value),
      removeItem: (key) => getAdapters().storage.removeItem(key),
    },
    serialize: serializeClient,
  }),
  maxAge: Infinity,
  // Response shapes can differ between app versions.
  buster: version,
  dehydrateOptions: {
    serializeData: keepFirstPages,
    shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
  },
};
