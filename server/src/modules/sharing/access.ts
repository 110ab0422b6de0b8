import type { SelectQueryBuilder } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { DB, DispatchStatus, MaskStatus } from '../../db/generated/schema.js';
import { addCalendarYears } from '../../domain/calendar.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { isDispatchParty } from '../dispatches/access.js';
import type { DispatchFiles } from './schemas.js';

// The rules for every way that a stored file leaves the server: downloads, bundles and links.

const QUAL_DOC_ACCESS_YEARS = 3;

/** The signed-in user, or the sender of a link, whose current rights apply to the link's visitor. */
export type Viewer = Pick<CurrentUser, 'id' | 'companyId'>;

export interface SharedDispatch {
  id: string;
  status: DispatchStatus;
  endDate: string;
  supplierId: string;
  operatorId: string;
  requesterCompanyName: string;
  siteName: string;
}

export function selectViewerDispatches(
  { db }: AppContext,
  viewer: Viewer,
): SelectQueryBuilder<DB, 'dispatches' | 'companies' | 'sites', SharedDispatch> {
  return db
    .selectFrom('dispatches')
    .innerJoin('companies', 'companies.id', 'dispatches.requesterCompanyId')
    .innerJoin('sites', 'sites.id', 'dispatches.siteId')
    .select([
      'dispatches.id',
      'dispatches.status',
      'dispatches.endDate',
      'dispatches.supplierId',
      'dispatches.operatorId',
    ])
    .select(['companies.name as requesterCompanyName', 'sites.name as siteName'])
    .where(isDispatchParty(viewer));
}

export async function getSharedDispatch(
  context: AppContext,
  viewer: Viewer,
  dispatchId: string,
): Promise<SharedDispatch> {
  return selectViewerDispatches(context, viewer)
    .where('dispatches.id', '=', dispatchId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Dispatch', dispatchId));
}

/** A dispatch that ended before this date no longer gives access to its qualification documents. */
export function getEarliestAccessibleEndDate(today: string): string {
  return addCalendarYears(today, -QUAL_DOC_ACCESS_YEARS);
}

export function getQualDocAccess({ clock }: AppContext, dispatch: SharedDispatch): DispatchFiles['qualDocAccess'] {
  if (dispatch.status === 'cancelled') return 'cancelled';
  return dispatch.endDate < getEarliestAccessibleEndDate(getToday(clock)) ? 'expired' : 'open';
}

export function requireQualDocAccess(context: AppContext, dispatch: SharedDispatch): void {
  const access = getQualDocAccess(context, dispatch);
  if (access === 'open') return;
  throw new ApiError('qualDocAccessEnded', `Access to the qualification documents of ${dispatch.id} is ${access}.`);
}

export function requireMaskingComplete({ maskStatus }: { maskStatus: MaskStatus | null }): void {
  if (maskStatus !== 'needsReview') return;
  throw new ApiError('fileNeedsReview', 'The file has maskStatus needsReview, so it cannot be shared yet.');
}
