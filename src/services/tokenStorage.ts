import { z } from 'zod/v3';
import { getAdapters } from '@/adapters/registry';
import { parseJson } from '@/utils/parseJson';

const KEYCHAIN_KEY = 'session';

const tokensSchema = z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() });

export type SessionTokens = z.infer<typeof tokensSchema>;

let currentTokens: SessionTokens | null = null;

export function getTokens(): SessionTokens | null {
  return currentTokens;
}

export async function loadTokens(): Promise<SessionTokens | null> {
  currentTokens = parseJson(await getAdapters().keychain.getSecret(KEYCHAIN_KEY), tokensSchema);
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
