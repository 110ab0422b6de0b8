import { getAdapters } from '@/adapters/registry';

const KEYCHAIN_KEY = 'session';

export interface SessionTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

let currentTokens: SessionTokens | null = null;

export function getTokens(): SessionTokens | null {
  return currentTokens;
}

export async function loadTokens(): Promise<SessionTokens | null> {
  const secret = await getAdapters().keychain.getSecret(KEYCHAIN_KEY);
  currentTokens = secret ? (JSON.parse(secret) as SessionTokens) : null;
  return currentTokens;
}

export async function saveTokens(tokens: SessionTokens): Promise<void> {
  currentTokens = tokens;
  await getAdapters().keychain.setSecret(KEYCHAIN_KEY, JSON.stringify(tokens));
}

export async function clearTokens(): Promise<void> {
  currentTokens = null;
  await getAdapters().keychain.removeSecret(KEYCHAIN_KEY);
}
