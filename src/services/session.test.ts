import { createAccount } from '@dev/jest/createAccount';
import { startTestServices } from '@dev/jest/startTestServices';
import { stubApi } from '@dev/jest/stubApi';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '@/stores/useSessionStore';
import { selectFilterKind, useFilterStore } from '@/stores/useFilterStore';
import { signOut } from './authService';
import { queryClient } from './queryClient';
import { persistOptions } from './queryPersistence';
import { restoreSession, setCurrentAccount, startSession } from './session';

const PERSISTED_QUERY = { queryKey: ['units'], queryFn: async () => ['DX140'], meta: { persist: true } };

function restartApp() {
  useSessionStore.setState({ account: null });
  return restoreSession();
}

describe('a cold start', () => {
  test('restores the account without a connection', async () => {
    await startTestServices({ isOnline: false });

    await restartApp();

    expect(useSessionStore.getState().account?.id).toBe('user-1');
  });

  test('discards tokens that outlived a reinstall', async () => {
    const { storage, keychain } = await startTestServices();
    storage.items.clear();

    await restartApp();

    expect(await keychain.getSecret('session')).toBeNull();
  });

  test.each(['{"id":"user-1"}', '{"id'])('signs out when the stored account is %s', async (storedAccount) => {
    const { storage } = await startTestServices();
    await storage.setItem('account', storedAccount);

    await restartApp();

    expect(useSessionStore.getState().account).toBeNull();
  });

  test('restores an account with an action that this version does not know', async () => {
    const { storage } = await startTestServices();
    await storage.setItem('account', JSON.stringify({ ...createAccount(), allowedActions: ['transferCompany'] }));

    await restartApp();

    expect(useSessionStore.getState().account?.id).toBe('user-1');
  });
});

test("moving to another company drops the previous company's cached data", async () => {
  await startTestServices();
  await queryClient.fetchQuery(PERSISTED_QUERY);

  await setCurrentAccount(createAccount({ companyId: 'company-2' }));

  expect(queryClient.getQueriesData({})).toEqual([]);
});

test('signing in drops the cached data of a session that could not be restored', async () => {
  await startTestServices({ account: null });
  await queryClient.fetchQuery(PERSISTED_QUERY);

  await startSession({ account: createAccount(), accessToken: 'access-1', refreshToken: 'refresh-1' });

  expect(queryClient.getQueriesData({})).toEqual([]);
});

describe('sign-out', () => {
  test('ends the session on the server', async () => {
    const api = stubApi({ 'POST /auth/signout': undefined });
    await startTestServices();

    await signOut();

    expect(api.requests).toMatchObject([
      { route: 'POST /auth/signout', headers: { Authorization: 'Bearer access-1' } },
    ]);
  });

  test('clears the tokens, cached data and downloads, also offline', async () => {
    const { storage, keychain, fileSystem } = await startTestServices({ isOnline: false });
    await queryClient.fetchQuery(PERSISTED_QUERY);
    await persistQueryClientSave({ queryClient, ...persistOptions });

    await signOut();

    expect(await keychain.getSecret('session')).toBeNull();
    expect([...storage.items.keys()]).toEqual([]);
    expect(queryClient.getQueriesData({})).toEqual([]);
    expect(fileSystem.clearCache).toHaveBeenCalled();
  });

  test("clears Home's filter", async () => {
    await startTestServices();
    selectFilterKind('crane');

    await signOut();

    expect(useFilterStore.getState().filter).toEqual({});
  });
});
