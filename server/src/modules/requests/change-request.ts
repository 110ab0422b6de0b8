import type { AppContext } from '../../context.js';
import { runInTransaction, type Database } from '../../db/database.js';
import { createFieldError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getRequestForUser } from './access.js';
import { cancelLockedRequest } from './cancel-requests.js';
import { getRequest } from './get-request.js';
import type { RequestDetail } from './schemas.js';
import { lockRequest, transitionRequest, type LockedRequest } from './transitions.js';

/** Runs `applyChange` on the locked request of the user's company, and returns the request as it then is. */
export async function changeRequest(
  context: AppContext,
  user: CurrentUser,
  requestId: string,
  applyChange: (transaction: Database, request: LockedRequest) => Promise<unknown>,
): Promise<RequestDetail> {
  await getRequestForUser(context.db, user, requestId);
  await runInTransaction(context.db, async (transaction) =>
    applyChange(transaction, await lockRequest(context, transaction, requestId)),
  );
  return getRequest(context, user, requestId);
}

export function widenRadius(
  context: AppContext,
  user: CurrentUser,
  requestId: string,
  radiusKm: number,
): Promise<RequestDetail> {
  return changeRequest(context, user, requestId, (transaction, request) => {
    if (radiusKm < request.radiusKm) {
      throw createFieldError('radiusKm', 'radiusNotWider', `radiusKm ${radiusKm} is less than ${request.radiusKm}.`);
    }
    return transitionRequest(transaction, request, 'widenRadius', { radiusKm });
  });
}

export function cancelRequest(context: AppContext, user: CurrentUser, requestId: string): Promise<RequestDetail> {
  return changeRequest(context, user, requestId, (transaction, request) =>
    cancelLockedRequest(context, transaction, request),
  );
}
