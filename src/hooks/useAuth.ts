import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RequestBody } from '@/services/apiTypes';
import { requestResetCode, resetPassword, signIn, signOut, signUp } from '@/services/authService';
import { useAction, type Action, type ActionOptions } from './useAction';

// The query cache is empty before a session starts and after it ends.
const meta = { invalidates: false };

export function useSignIn(): UseMutationResult<void, Error, RequestBody<'post', '/auth/signin'>> {
  return useMutation({ mutationFn: signIn, meta });
}

export function useSignUp(): UseMutationResult<void, Error, RequestBody<'post', '/auth/signup'>> {
  return useMutation({ mutationFn: signUp, meta });
}

export function useRequestResetCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestResetCode, meta });
}

export function useResetPassword(): UseMutationResult<void, Error, RequestBody<'post', '/auth/reset-password'>> {
  return useMutation({ mutationFn: resetPassword, meta });
}

export function useSignOut(options: ActionOptions<void, void>): Action {
  return useAction(signOut, { ...meta, ...options });
}

export function useResendResetCode(successMessage: string): Action<string> {
  return useAction(requestResetCode, { ...meta, successMessage });
}
