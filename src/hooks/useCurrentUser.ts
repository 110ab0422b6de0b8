import { useState } from 'react';
import { useSessionStore, type Account } from '@/stores/useSessionStore';

/** The signed-in account, for screens that exist only while signed in. */
export function useCurrentUser(): Account {
  const account = useSessionStore((state) => state.account);
  // A sheet can render once more between sign-out and its removal.
  const [accountAtMount] = useState(account);
  const currentAccount = account ?? accountAtMount;
  if (!currentAccount) throw new Error('useCurrentUser() was called while signed out');
  return currentAccount;
}
