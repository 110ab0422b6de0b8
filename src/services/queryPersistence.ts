import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { getAdapters } from '@/adapters/registry';
import { version } from '../../package.json';

/** Bounds the stored value: every filter combination is a query of its own. */
const MAX_QUERY_COUNT = 40;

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
    shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
  },
};
