import { startTestServices } from '@dev/jest/startTestServices';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { ApiError } from './apiError';
import { queryClient } from './queryClient';
import { persistOptions } from './queryPersistence';

const PERSISTED_QUERY = { queryKey: ['units'], queryFn: async () => ['DX140'], meta: { persist: true } };

async function saveAndRestoreCache() {
  await persistQueryClientSave({ queryClient, ...persistOptions });
  queryClient.clear();
  await persistQueryClientRestore({ queryClient, ...persistOptions });
}

test('restores only the queries that opted in', async () => {
  await startTestServices();
  await queryClient.fetchQuery(PERSISTED_QUERY);
  await queryClient.fetchQuery({ queryKey: ['offers'], queryFn: async () => [] });

  await saveAndRestoreCache();

  expect(queryClient.getQueriesData({})).toEqual([[['units'], ['DX140']]]);
});

test('restores only the first three pages of a long list', async () => {
  await startTestServices();
  await queryClient.fetchInfiniteQuery({
    ...PERSISTED_QUERY,
    queryFn: async ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (lastPage: number) => lastPage + 1,
    pages: 10,
  });

  await saveAndRestoreCache();

  expect(queryClient.getQueryData(['units'])).toEqual({ pages: [1, 2, 3], pageParams: [1, 2, 3] });
});

test('restores the last data and its fetch time after a failed refetch', async () => {
  await startTestServices();
  await queryClient.fetchQuery(PERSISTED_QUERY);
  const { dataUpdatedAt } = queryClient.getQueryState(['units'])!;
  await queryClient.prefetchQuery({
    ...PERSISTED_QUERY,
    staleTime: 0,
    queryFn: () => Promise.reject(new ApiError('offline')),
  });

  await saveAndRestoreCache();

  expect(queryClient.getQueryState(['units'])).toMatchObject({ status: 'success', data: ['DX140'], dataUpdatedAt });
});
