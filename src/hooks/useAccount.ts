import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  addRole,
  changeLanguage,
  changePassword,
  deleteAccount,
  fetchAccount,
  fetchDeletionPreview,
  updateContact,
  updateProfile,
} from '@/services/accountService';
import type { RequestBody, Schema } from '@/services/apiTypes';
import type { Account, Role } from '@/stores/useSessionStore';
import type { LanguagePreference } from '@/stores/useLanguageStore';
import { useAction, type Action } from './useAction';
import { useCurrentUser } from './useCurrentUser';

/** Keeps the session store current with changes made by others, such as a removal from the company. */
export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({ queryKey: ['account'], queryFn: ({ signal }) => fetchAccount(signal) });
}

export function useUpdateProfile(): UseMutationResult<Account, Error, RequestBody<'patch', '/account'>> {
  return useMutation({ mutationFn: updateProfile });
}

export function useUpdateContact(): UseMutationResult<Account, Error, RequestBody<'put', '/account/contact'>> {
  return useMutation({ mutationFn: updateContact });
}

export function useChangePassword(): UseMutationResult<void, Error, RequestBody<'put', '/account/password'>> {
  return useMutation({ mutationFn: changePassword });
}

export function useAddRole(successMessage: string): Action<Role> {
  return useAction(addRole, { successMessage });
}

export function useChangeLanguage(): UseMutationResult<Account, Error, LanguagePreference> {
  return useMutation({ mutationFn: changeLanguage });
}

export function useDeletionPreview(): UseQueryResult<Schema<'DeletionPreview'>> {
  return useQuery({
    queryKey: ['account', 'deletion'],
    queryFn: ({ signal }) => fetchDeletionPreview(signal),
    staleTime: 0,
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, RequestBody<'delete', '/account'>> {
  const { id } = useCurrentUser();
  return useMutation({ mutationFn: (body) => deleteAccount(id, body) });
}
