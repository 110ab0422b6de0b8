import { queryClient } from '@/services/queryClient';
import { startSession } from '@/services/session';
import { startServices } from '@/services/startServices';
import { clearTokens } from '@/services/tokenStorage';
import { useSessionStore, type Account } from '@/stores/useSessionStore';
import { useServerTimeStore } from '@/stores/useServerTimeStore';
import { createAccount } from './createAccount';
import { createTestAdapters, type TestAdapters } from './createTestAdapters';

export interface TestServiceOptions {
  /** Overrides of the signed-in account, or null for a signed-out user. */
  account?: Partial<Account> | null;
  adapters?: TestAdapters;
  apiBaseUrl?: string;
  isOnline?: boolean;
  /** The server's clock, as an ISO timestamp. */
  serverTime?: string;
}

// A finite gcTime leaves timers that keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

/** Starts the real services on in-memory adapters, with no state left from an earlier test. */
export async function startTestServices({
  account = {},
  adapters = createTestAdapters(),
  apiBaseUrl = 'https://api.test',
  isOnline = true,
  serverTime,
}: TestServiceOptions = {}): Promise<TestAdapters> {
  queryClient.clear();
  useServerTimeStore.setState({ offsetMs: serverTime ? Date.parse(serverTime) - Date.now() : 0 });
  if (!isOnline) adapters.connectivity.setOnline(false);
  await startServices({ adapters, apiBaseUrl });
  await clearTokens();
  useSessionStore.setState(useSessionStore.getInitialState());
  if (account)
    await startSession({ account: createAccount(account), accessToken: 'access-1', refreshToken: 'refresh-1' });
  return adapters;
}
