import type { AppContext } from '../../context.js';
import type { ShareLog } from './schemas.js';

export interface LinkColumns {
  linkExpiresAt: Date | null;
  linkRevokedAt: Date | null;
}

/** Returns `null` for a share through the system share sheet, which has no link. */
export function getLink(
  { clock }: AppContext,
  { linkExpiresAt: expiresAt, linkRevokedAt }: LinkColumns,
): ShareLog['link'] {
  if (expiresAt === null) return null;
  if (linkRevokedAt !== null) return { status: 'revoked', expiresAt };
  return { status: clock.getNow() < expiresAt ? 'active' : 'expired', expiresAt };
}
