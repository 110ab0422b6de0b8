import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getDispatchForUser } from '../dispatches/access.js';
import { getFilingDeadline, TYPES_WITH_GUARANTOR, UNCOVERED_KIND } from './filing-deadline.js';
import type { Guarantee } from './schemas.js';

/** Shows the site's current details rather than the contract's, because a site often learns them after signing. */
export async function getGuarantee(
  { db, clock }: AppContext,
  user: CurrentUser,
  dispatchId: string,
): Promise<Guarantee> {
  const { siteId, status, createdAt, actors } = await getDispatchForUser(db, user, dispatchId);
  const { kind, filedOn, siteDeletedAt, ...details } = await db
    .selectFrom('dispatches')
    .innerJoin('sites', 'sites.id', 'dispatches.siteId')
    .innerJoin('dispatchRequests', 'dispatchRequests.id', 'dispatches.requestId')
    .leftJoin('guaranteeFilings', 'guaranteeFilings.dispatchId', 'dispatches.id')
    .select(['guaranteeType', 'guarantor', 'guaranteeNo', 'sites.deletedAt as siteDeletedAt', 'kind', 'filedOn'])
    .where('dispatches.id', '=', dispatchId)
    .executeTakeFirstOrThrow();

  const isEligible = kind !== UNCOVERED_KIND && status !== 'cancelled';
  const needsFiling = isEligible && TYPES_WITH_GUARANTOR.includes(details.guaranteeType);
  const filing = needsFiling ? { ...getFilingDeadline(createdAt, getToday(clock)), filedOn } : null;

  const allowedActions: Guarantee['allowedActions'] = [];
  if (actors.includes('supplier') && filing) allowedActions.push(filedOn ? 'markUnfiled' : 'markFiled');
  if (actors.includes('supplier') && status !== 'cancelled') allowedActions.push('exportEvidence');
  if (actors.includes('requester') && isEligible && !siteDeletedAt) allowedActions.push('editSite');
  return { siteId, ...details, filing, isEligible, allowedActions };
}

export async function setGuaranteeFiled(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
  isFiled: boolean,
): Promise<void> {
  const { allowedActions } = await getGuarantee(context, user, dispatchId);
  if (!allowedActions.includes('markFiled') && !allowedActions.includes('markUnfiled')) {
    throw new ApiError('forbidden', `The caller has no guarantee filing to record for dispatch ${dispatchId}.`);
  }
  if (!isFiled) {
    await context.db.deleteFrom('guaranteeFilings').where('dispatchId', '=', dispatchId).execute();
    return;
  }
  await context.db
    .insertInto('guaranteeFilings')
    .values({ dispatchId, filedOn: getToday(context.clock) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
