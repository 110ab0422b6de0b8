import { sql, type SelectQueryBuilder } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/generated/schema.js';
import { countDays } from '../../domain/calendar.js';
import { formatCapacity, type EquipmentKind } from '../../domain/equipment.js';
import { listAllowedActions } from '../../domain/status-machine.js';
import type { GuaranteeType } from '../../domain/terms.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { mapPage, readPage, type Page } from '../../http/pagination.js';
import { listEligibleOperators } from '../operators/eligible-operators.js';
import { roundDistance } from '../requests/candidate.js';
import { buildHireTerms, type RequestTerms } from './hire-terms.js';
import { supplierActionSchema, type OfferDetail, type OfferQuery, type OfferSummary } from './schemas.js';
import { getCurrentOfferStatus, isOfferOpen, OFFER_MACHINE, type OfferRow } from './status.js';

export interface IncomingOfferRow extends OfferRow, RequestTerms {
  siteId: string;
  requesterId: string;
  requesterCompanyId: string;
  requestedTonnage: number;
  siteName: string;
  siteAddress: string;
  region: string;
  district: string;
  guaranteeType: GuaranteeType;
  kind: EquipmentKind;
  model: string;
  tonnage: number;
  plateNo: string;
  distanceKm: number;
  dispatchId: string | null;
}

const DISTANCE_KM = sql<number>`chord_to_km(
  sphere_point(equipment.base_lat, equipment.base_lng) <-> sphere_point(sites.lat, sites.lng)
)`;

function selectIncomingOffers(db: Database, user: CurrentUser): SelectQueryBuilder<DB, 'offers', IncomingOfferRow> {
  return db
    .selectFrom('offers')
    .innerJoin('dispatchRequests as request', 'request.id', 'offers.requestId')
    .innerJoin('sites', 'sites.id', 'request.siteId')
    .innerJoin('equipment', 'equipment.id', 'offers.equipmentId')
    .leftJoin('dispatches', 'dispatches.offerId', 'offers.id')
    .selectAll('offers')
    .select(['request.requesterId', 'request.companyId as requesterCompanyId', 'request.tonnage as requestedTonnage'])
    .select(['request.startDate', 'request.endDate', 'request.hours', 'request.signalman', 'request.notes'])
    .select(['request.overtimeRate', 'request.paymentDays', 'request.transportFee'])
    .select(['request.transportPayer', 'request.fuelPayer', 'request.siteId'])
    .select(['sites.name as siteName', 'sites.address as siteAddress', 'sites.region', 'sites.district'])
    .select(['sites.guaranteeType', 'equipment.kind', 'equipment.model', 'equipment.tonnage', 'equipment.plateNo'])
    .select([DISTANCE_KM.as('distanceKm'), 'dispatches.id as dispatchId'])
    .where('offers.supplierId', '=', user.id);
}

export async function getIncomingOfferRow(db: Database, user: CurrentUser, offerId: string): Promise<IncomingOfferRow> {
  const row = await selectIncomingOffers(db, user).where('offers.id', '=', offerId).executeTakeFirst();
  if (!row) throw createNotFoundError('Offer', offerId);
  return row;
}

function buildOfferSummary(row: IncomingOfferRow, now: Date): OfferSummary {
  const { siteName, region, district, kind, model, tonnage, plateNo } = row;
  const status = getCurrentOfferStatus(row, now);
  const dayCount = countDays(row);
  return {
    ...row,
    status,
    site: { name: siteName, region, district },
    equipment: { kind, model, tonnage, capacity: formatCapacity(tonnage), plateNo },
    distanceKm: roundDistance(row.distanceKm),
    terms: buildHireTerms(row, row),
    dayCount,
    estimatedTotal: dayCount * row.dailyRate,
    allowedActions: supplierActionSchema.array().parse(listAllowedActions(OFFER_MACHINE, status, ['supplier'])),
  };
}

/** Open offers are listed oldest first, because the oldest lapses first. Closed offers are listed newest first. */
export async function listIncomingOffers(
  context: AppContext,
  user: CurrentUser,
  { state, ...pageQuery }: OfferQuery,
): Promise<Page<OfferSummary>> {
  const now = context.clock.getNow();
  const query = selectIncomingOffers(context.db, user).where((builder) =>
    state === 'open' ? isOfferOpen(now) : builder.not(isOfferOpen(now)),
  );
  const direction = state === 'open' ? 'asc' : 'desc';
  const page = await readPage(query, pageQuery, { table: 'offers', timestampColumn: 'sentAt', direction });
  return mapPage(page, (row) => buildOfferSummary(row, now));
}

function getRequesterSummary(db: Database, companyId: string): Promise<OfferDetail['requester']> {
  const completedDispatchCount = sql<number>`(
    select count(*) from dispatches where requester_company_id = companies.id and status = 'completed'
  )`;
  return db
    .selectFrom('companies')
    .select(['name as companyName', 'bizRegNo', completedDispatchCount.as('completedDispatchCount')])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
}

export async function getIncomingOffer(context: AppContext, user: CurrentUser, offerId: string): Promise<OfferDetail> {
  const row = await getIncomingOfferRow(context.db, user, offerId);
  const summary = buildOfferSummary(row, context.clock.getNow());
  return {
    ...summary,
    siteAddress: row.siteAddress,
    guaranteeType: row.guaranteeType,
    requestedTonnage: row.requestedTonnage,
    requester: await getRequesterSummary(context.db, row.requesterCompanyId),
    eligibleOperators: summary.status === 'sent' ? await listEligibleOperators(context, context.db, row) : [],
  };
}
