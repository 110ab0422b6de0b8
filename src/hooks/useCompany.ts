import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { RequestBody, Schema } from '@/services/apiTypes';
import {
  createInvitation,
  fetchCompanyOverview,
  leaveCompany,
  previewInvitation,
  redeemInvitation,
  removeMember,
  revokeInvitation,
  updateCompany,
} from '@/services/companyService';
import type { Account } from '@/stores/useSessionStore';
import { useAction, type Action, type ActionOptions } from './useAction';

export type CompanyOverview = Schema<'CompanyOverview'>;
export type Member = Schema<'Member'>;
export type Invitation = Schema<'Invitation'>;
export type InvitationInput = RequestBody<'post', '/company/invitations'>;
type InvitationPreview = Schema<'InvitationPreview'>;

export function useCompanyOverview(): UseQueryResult<CompanyOverview> {
  return useQuery({
    queryKey: ['company'],
    queryFn: ({ signal }) => fetchCompanyOverview(signal),
    meta: { persist: true },
  });
}

export function useUpdateCompany(): UseMutationResult<Account, Error, RequestBody<'put', '/company'>> {
  return useMutation({ mutationFn: updateCompany });
}

export function useRemoveMember(options: ActionOptions<void, string>): Action<string> {
  return useAction(removeMember, options);
}

export function useLeaveCompany(options: ActionOptions<Account, void>): Action {
  return useAction(leaveCompany, options);
}

export function useCreateInvitation(): UseMutationResult<Invitation, Error, InvitationInput> {
  return useMutation({ mutationFn: createInvitation });
}

export function useResendInvitation(options: ActionOptions<Invitation, InvitationInput>): Action<InvitationInput> {
  return useAction(createInvitation, options);
}

export function useRevokeInvitation(options: ActionOptions<void, string>): Action<string> {
  return useAction(revokeInvitation, options);
}

/** Rejects with a field error when a typed code is not valid. */
export function useCheckInvitationCode(): UseMutationResult<InvitationPreview, Error, string> {
  return useMutation({ mutationFn: previewInvitation, meta: { invalidates: false } });
}

export function useInvitationPreview(code: string): UseQueryResult<InvitationPreview> {
  // Static, because a refetch after redemption would fail and count as a wrong guess.
  return useQuery({ queryKey: ['invitation', code], queryFn: () => previewInvitation(code), staleTime: 'static' });
}

export function useRedeemInvitation(): UseMutationResult<Account, Error, string> {
  return useMutation({ mutationFn: redeemInvitation });
}
