import { create } from 'zustand';
import type { Schema } from '@/services/apiTypes';

export type Account = Schema<'Account'>;
export type Role = Account['roles'][number];
export type SignOutReason = 'requested' | 'expired' | 'deleted';

interface SessionState {
  /** Null while signed out. */
  account: Account | null;
  signOutReason: SignOutReason | null;
  /** An invitation that the user opened while signed out, to show after sign-in. */
  pendingInvitationCode: string | null;
}

/** The account is written by `services/session.ts`, which also keeps the keychain and the device storage in step. */
export const useSessionStore = create<SessionState>(() => ({
  account: null,
  signOutReason: null,
  pendingInvitationCode: null,
}));
