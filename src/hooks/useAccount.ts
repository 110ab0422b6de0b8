import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAccount } from '@/services/accountService';
import type { Account } from '@/stores/useAuthStore';

/** Keeps the auth store current with changes made by others, such as a removal from the company. */
export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({ queryKey: ['account'], queryFn: ({ signal }) => fetchAccount(signal) });
}
