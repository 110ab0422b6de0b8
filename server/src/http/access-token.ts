import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Config } from '../config.js';

const ALGORITHM = 'HS256';
const TOKEN_TYPE = 'at+jwt';
const TOKEN_LIFETIME = '15 minutes';
const MAX_CACHED_TOKEN_COUNT = 20_000;

/**
 * jose verifies on libuv's thread pool, where a request would wait behind image conversions and disk writes, so a token
 * is verified once. The key holds the secret too, which makes an entry valid for that secret only.
 */
const verifiedClaims = new LRUCache<string, JWTPayload>({ max: MAX_CACHED_TOKEN_COUNT });

export function signAccessToken(config: Config, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM, typ: TOKEN_TYPE })
    .setSubject(sessionId)
    .setExpirationTime(TOKEN_LIFETIME)
    .sign(Buffer.from(config.TOKEN_SECRET));
}

async function verifyClaims(config: Config, token: string): Promise<JWTPayload | undefined> {
  try {
    const options = { algorithms: [ALGORITHM], typ: TOKEN_TYPE };
    return (await jwtVerify(token, Buffer.from(config.TOKEN_SECRET), options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Returns the session id, or `undefined` if `token` is expired, altered or of another type. */
export async function verifyAccessToken(config: Config, token: string): Promise<string | undefined> {
  const cacheKey = `${config.TOKEN_SECRET} ${token}`;
  const claims = verifiedClaims.get(cacheKey) ?? (await verifyClaims(config, token));
  if (!claims?.exp || claims.exp * 1000 <= Date.now()) return undefined;
  verifiedClaims.set(cacheKey, claims);
  return claims.sub;
}
