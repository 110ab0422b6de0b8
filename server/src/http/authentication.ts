import type { Request } from 'express';
import type { AppContext } from '../context.js';
import type { Role } from '../domain/roles.js';
import { verifyAccessToken } from './access-token.js';
import { ApiError } from './api-error.js';

export interface CurrentUser {
  id: string;
  sessionId: string;
  companyId: string;
  displayName: string;
  roles: Role[];
}

/** Reads the session on every request, so that deleting it or changing a role takes effect at once. */
export async function authenticateRequest(context: AppContext, request: Request): Promise<CurrentUser> {
  const token = request.get('Authorization')?.replace(/^Bearer /, '');
  const sessionId = token && (await verifyAccessToken(context.config, token));
  if (!sessionId) throw new ApiError('unauthenticated', 'The access token is missing, invalid or expired.');

  const user = await context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'sessions.id as sessionId', 'users.companyId', 'users.displayName', 'users.roles'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!user) throw new ApiError('unauthenticated', 'The session has ended.');
  return user;
}

export function requireAnyRole(user: CurrentUser, allowedRoles: Role[]): void {
  if (allowedRoles.some((role) => user.roles.includes(role))) return;
  throw new ApiError('forbidden', `This operation requires one of these roles: ${allowedRoles.join(', ')}.`);
}
