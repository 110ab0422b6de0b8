import { getLanguage } from '@/i18n/i18n';
import type { Account, Role } from '@/stores/useSessionStore';
import { saveLanguagePreference, type LanguagePreference } from '@/stores/useLanguageStore';
import { api } from './api';
import type { RequestBody, Schema } from './apiTypes';
import { discardQueuedReports } from './reportQueue';
import { endSession, setCurrentAccount } from './session';

export function fetchAccount(signal?: AbortSignal): Promise<Account> {
  return api.get('/account', { signal }).then(setCurrentAccount);
}

export function updateProfile(body: RequestBody<'patch', '/account'>): Promise<Account> {
  return api.patch('/account', { body }).then(setCurrentAccount);
}

export function updateContact(body: RequestBody<'put', '/account/contact'>): Promise<Account> {
  return api.put('/account/contact', { body }).then(setCurrentAccount);
}

export function changePassword(body: RequestBody<'put', '/account/password'>): Promise<void> {
  return api.put('/account/password', { body });
}

export function addRole(role: Role): Promise<Account> {
  return api.post('/account/roles', { body: { role } }).then(setCurrentAccount);
}

/** The screens change at once. The server needs the language for e-mail only. */
export async function changeLanguage(preference: LanguagePreference): Promise<Account> {
  await saveLanguagePreference(preference);
  return updateProfile({ language: getLanguage() });
}

export function fetchDeletionPreview(signal: AbortSignal): Promise<Schema<'DeletionPreview'>> {
  return api.get('/account/deletion', { signal });
}

export async function deleteAccount(userId: string, body: RequestBody<'delete', '/account'>): Promise<void> {
  await api.delete('/account', { body });
  await Promise.all([endSession('deleted'), discardQueuedReports(userId)]);
}
