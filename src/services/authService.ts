import { useSessionStore } from '@/stores/useSessionStore';
import { api } from './api';
import { ApiError } from './apiError';
import type { RequestBody } from './apiTypes';
import { endSession, startSession } from './session';

export async function signIn(body: RequestBody<'post', '/auth/signin'>): Promise<void> {
  await startSession(await api.post('/auth/signin', { body }));
}

export async function signUp(body: RequestBody<'post', '/auth/signup'>): Promise<void> {
  const session = await api.post('/auth/signup', { body });
  if (body.invitationCode) useSessionStore.setState({ pendingInvitationCode: null });
  await startSession(session);
}

export function requestResetCode(email: string): Promise<void> {
  return api.post('/auth/reset-code', { body: { email } });
}

export async function resetPassword(body: RequestBody<'post', '/auth/reset-password'>): Promise<void> {
  await startSession(await api.post('/auth/reset-password', { body }));
}

/** Signs out even when the server cannot be reached: the device holds the only copy of the tokens. */
export async function signOut(): Promise<void> {
  try {
    await api.post('/auth/signout');
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
  await endSession('requested');
}
