import { MutationCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the query's data on the device for offline use. */
    queryMeta: { persist?: boolean };
    /** `invalidates: false` marks a mutation that changes no server data. */
    mutationMeta: { invalidates?: boolean };
  }
}

const STALE_TIME_MS = 10_000;
const CACHE_TIME_MS = 24 * 60 * 60 * 1000;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // `always` makes an offline call fail with the code `offline`; the default mode would pause it indefinitely.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_TIME_MS,
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSettled: (_data, error, _variables, _onMutateResult, mutation) => {
      // A conflict means that the screen shows outdated data.
      const hasServerDataChanged = !error || (error instanceof ApiError && error.status === 409);
      if (hasServerDataChanged && mutation.meta?.invalidates !== false) void queryClient.invalidateQueries();
    },
  }),
});

/** Tabs and covered screens stay mounted, so returning to one would otherwise show its old data. */
export function refetchStaleQueries(): void {
  void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}
