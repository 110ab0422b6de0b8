import type { Account } from '@/stores/useSessionStore';
import { api } from './api';
import type { RequestBody, Schema } from './apiTypes';
import { setCurrentAccount } from './session';

export function fetchCompanyOverview(signal: AbortSignal): Promise<Schema<'CompanyOverview'>> {
  return api.get('/company', { signal });
}

export function updateCompany(body: RequestBody<'put', '/company'>): Promise<Account> {
  return api.put('/company', { body }).then(setCurrentAccount);
}

export function removeMember(id: string): Promise<void> {
  return api.delete('/company/members/{id}', { path: { id } });
}

export function leaveCompany(): Promise<Account> {
  return api.post('/company/leave').then(setCurrentAccount);
}

export function createInvitation(body: RequestBody<'post', '/company/invitations'>): Promise<Schema<'Invitation'>> {
  return api.post('/company/invitations', { body });
}

export function revokeInvitation(id: string): Promise<void> {
  return api.delete('/company/invitations/{id}', { path: { id } });
}

export function previewInvitation(invitationCode: string): Promise<Schema<'InvitationPreview'>> {
  return api.post('/invitations/preview', { body: { invitationCode } });
}

export function redeemInvitation(invitationCode: string): Promise<Account> {
  return api.post('/invitations/redeem', { body: { invitationCode } }).then(setCurrentAccount);
}
