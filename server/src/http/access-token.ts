import { errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Config } from '../config.js';

const ALGORITHM = 'HS256';
const TOKEN_TYPE = 'at+jwt';
const TOKEN_LIFETIME = '15 minutes';

// Given the secret's bytes, jose imports them on every call, which takes as long as the verification itself.
const keyBySecret = new LRUCache<string, Promise<CryptoKey>>({
  max: 1,
  memoMethod: (secret) =>
    crypto.subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, ['verify']),
});

export function signAccessToken(config: Config, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM, typ: TOKEN_TYPE })
    .setSubject(sessionId)
    .setExpirationTime(TOKEN_LIFETIME)
    .sign(Buffer.from(config.TOKEN_SECRET));
}

/** Returns the session id, or `undefined` if `token` is expired, altered or of another type. */
export async function verifyAccessToken(config: Config, token: string): Promise<string | undefined> {
  try {
    const options = { algorithms: [ALGORITHM], typ: TOKEN_TYPE };
    const { payload } = await jwtVerify(token, await keyBySecret.memo(config.TOKEN_SECRET), options);
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
