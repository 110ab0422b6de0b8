import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { addCalendarDays } from '../../domain/calendar.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getRequestForUser, selectCompanyRequests, selectCompanySites } from './access.js';
import { DEFAULT_TERMS, isSignalmanDefault } from './default-terms.js';
import { findListedUnit } from './preferred-unit.js';
import type { DraftQuery, RequestDraft } from './schemas.js';
import type { RequestRow } from './status.js';

const DEFAULT_KIND = 'excavator';
const DEFAULT_HOURS = '08:00-17:00';

function findLastRequest(db: Database, user: CurrentUser, siteId?: string): Promise<RequestRow | undefined> {
  const query = selectCompanyRequests(db, user).orderBy('dispatchRequests.createdAt', 'desc').limit(1);
  return (siteId ? query.where('dispatchRequests.siteId', '=', siteId) : query).executeTakeFirst();
}

/** Returns `preferredSiteId` if that site still exists, and otherwise the company's newest site. */
async function chooseSiteId(db: Database, user: CurrentUser, preferredSiteId?: string): Promise<string | undefined> {
  const sites = selectCompanySites(db, user).orderBy('createdAt', 'desc').limit(1);
  const preferredSite = preferredSiteId ? await sites.where('id', '=', preferredSiteId).executeTakeFirst() : undefined;
  return (preferredSite ?? (await sites.executeTakeFirst()))?.id;
}

function findAcceptedOffer(
  db: Database,
  requestId: string,
): Promise<{ equipmentId: string; dailyRate: number } | undefined> {
  return db
    .selectFrom('offers')
    .select(['equipmentId', 'dailyRate'])
    .where((builder) => builder.and({ requestId, status: 'accepted' }))
    .orderBy('sentAt', 'desc')
    .executeTakeFirst();
}

/** Tomorrow, or the day after the source request's dispatch while that still holds its unit. */
async function chooseStartDate({ db, clock }: AppContext, sourceRequestId?: string): Promise<string> {
  const today = getToday(clock);
  const dispatch = sourceRequestId
    ? await db
        .selectFrom('dispatches')
        .select('endDate')
        .where('requestId', '=', sourceRequestId)
        .where('status', '<>', 'cancelled')
        .where('endDate', '>', today)
        .executeTakeFirst()
    : undefined;
  return addCalendarDays(dispatch?.endDate ?? today, 1);
}

/**
 * Returns the New request form's starting values. Hours and terms come from the source request, else from the site's
 * last request, else from the company's. The overtime rate depends on the machine, so only a source request gives it.
 */
export async function getRequestDraft(
  context: AppContext,
  user: CurrentUser,
  query: DraftQuery,
): Promise<RequestDraft> {
  const { db } = context;
  const source = query.sourceRequestId ? await getRequestForUser(db, user, query.sourceRequestId) : undefined;
  const acceptedOffer = source && (await findAcceptedOffer(db, source.id));
  const equipmentId = query.equipmentId ?? acceptedOffer?.equipmentId;
  const unit = equipmentId ? await findListedUnit(context, equipmentId) : undefined;

  const lastCompanyRequest = await findLastRequest(db, user);
  const siteId = await chooseSiteId(db, user, query.siteId ?? source?.siteId ?? lastCompanyRequest?.siteId);
  const terms = source ?? (await findLastRequest(db, user, siteId)) ?? lastCompanyRequest;
  const { hours, paymentDays, transportFee, transportPayer, fuelPayer } = terms ?? {
    ...DEFAULT_TERMS,
    hours: DEFAULT_HOURS,
  };

  const kind = unit?.kind ?? source?.kind ?? DEFAULT_KIND;
  return {
    siteId: siteId ?? null,
    startDate: await chooseStartDate(context, source?.id),
    kind,
    tonnage: unit?.tonnage ?? source?.tonnage ?? null,
    offeredRate: acceptedOffer?.dailyRate ?? source?.offeredRate ?? unit?.dailyRate ?? null,
    signalman: source?.signalman ?? isSignalmanDefault(kind),
    notes: source?.notes ?? '',
    overtimeRate: source?.overtimeRate ?? null,
    hours,
    paymentDays,
    transportFee,
    transportPayer,
    fuelPayer,
    preferredUnit: unit ?? null,
    isPreferredUnitUnlisted: equipmentId !== undefined && !unit,
  };
}
