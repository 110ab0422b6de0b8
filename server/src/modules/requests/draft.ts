import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { EquipmentKind } from '../../domain/equipment.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { getRequestForUser, selectCompanyRequests, selectCompanySites } from './access.js';
import { assessUnit, getUnavailableReason, isUnitListed } from './candidate.js';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, widenRadiusToReach } from './radius.js';
import { DEFAULT_TERMS, type DraftQuery, type RequestDraft, type UnitMatch, type UnitMatchQuery } from './schemas.js';
import type { RequestRow } from './status.js';

const DEFAULT_KIND = 'excavator';
const DEFAULT_HOURS = '08:00-17:00';

interface ListedUnit {
  id: string;
  kind: EquipmentKind;
  model: string;
  tonnage: number;
  dailyRate: number;
  supplierName: string;
}

export function isSignalmanDefault(kind: EquipmentKind): boolean {
  return kind === 'crane';
}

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

function findListedUnit(context: AppContext, equipmentId: string): Promise<ListedUnit | undefined> {
  return context.db
    .selectFrom('equipment')
    .innerJoin('companies', 'companies.id', 'equipment.companyId')
    .select(['equipment.id', 'kind', 'model', 'tonnage', 'dailyRate', 'companies.name as supplierName'])
    .where('equipment.id', '=', equipmentId)
    .where(isUnitListed(getToday(context.clock)))
    .executeTakeFirst();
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

/** Says, before a request is saved, whether the unit could be sent an offer and which radius reaches it. */
export async function getUnitMatch(
  context: AppContext,
  user: CurrentUser,
  equipmentId: string,
  { siteId, ...dates }: UnitMatchQuery,
): Promise<UnitMatch> {
  const site = await selectCompanySites(context.db, user).where('id', '=', siteId).executeTakeFirst();
  if (!site) throw createNotFoundError('Site', siteId);
  const unit = await findListedUnit(context, equipmentId);
  if (!unit) return { radiusKm: DEFAULT_RADIUS_KM, unavailableReason: 'unitNotListed' };

  const criteria = {
    ...dates,
    lat: site.lat,
    lng: site.lng,
    companyId: user.companyId,
    kind: unit.kind,
    tonnage: unit.tonnage,
    offeredRate: unit.dailyRate,
    radiusKm: MAX_RADIUS_KM,
  };
  const assessment = await assessUnit(context, criteria, equipmentId);
  return {
    radiusKm: widenRadiusToReach(DEFAULT_RADIUS_KM, assessment.unit.distanceKm),
    unavailableReason: getUnavailableReason(assessment),
  };
}
