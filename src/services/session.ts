import { replaceEqualDeep } from '@tanstack/react-query';
import { getAdapters } from '@/adapters/registry';
import { useSessionStore, type Account, type SignOutReason } from '@/stores/useSessionStore';
import { clearFilter } from '@/stores/useFilterStore';
import { clearAccount, loadAccount, saveAccount } from './accountStorage';
import type { Schema } from './apiTypes';
import { queryClient } from './queryClient';
import { persistOptions } from './queryPersistence';
import { clearTokens, getTokens, loadTokens, saveTokens } from './tokenStorage';

/** Updates the signed-in account, and the copy that a cold start without a connection uses. */
export async function setCurrentAccount(account: Account): Promise<Account> {
  // A response can arrive after its user has signed out.
  if (getTokens()?.userId !== account.id) return account;
  const previousAccount = useSessionStore.getState().account;
  if (previousAccount?.companyId !== account.companyId) {
    // The cache holds another company's work, or that of a session which could not be restored. Active queries refetch.
    queryClient.removeQueries({ type: 'inactive' });
  }
  // Keeping the identity of an unchanged account spares every screen a render.
  useSessionStore.setState({ account: replaceEqualDeep(previousAccount, account), signOutReason: null });
  await saveAccount(account);
  return account;
}

export async function startSession({ account, accessToken, refreshToken }: Schema<'Session'>): Promise<void> {
  await saveTokens({ userId: account.id, accessToken, refreshToken });
  await setCurrentAccount(account);
}

export async function restoreSession(): Promise<void> {
  const [tokens, account] = await Promise.all([loadTokens(), loadAccount()]);
  if (tokens && account) {
    useSessionStore.setState({ account });
  } else if (tokens || account) {
    // iOS keeps the keychain across a reinstall, and a restored backup has the storage without the keychain.
    await endSession('requested');
  }
}

/** Removes the account's data from the device. Queued work reports stay, stored under their user's id. */
export async function endSession(signOutReason: SignOutReason): Promise<void> {
  const { fileSystem, notifications } = getAdapters();
  const tokenRemoval = clearTokens();
  useSessionStore.setState({ account: null, signOutReason });
  queryClient.clear();
  clearFilter();
  await Promise.all([
    tokenRemoval,
    clearAccount(),
    persistOptions.persister.removeClient(),
    fileSystem.clearCache(),
    notifications.cancelAllNotifications(),
  ]);
}
