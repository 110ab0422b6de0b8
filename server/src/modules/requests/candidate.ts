import { sql, type AliasableExpression, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { DB, Equipment } from '../../db/generated/schema.js';
import type { DateRange } from '../../domain/calendar.js';
import { formatCapacity, type EquipmentKind } from '../../domain/equipment.js';
import { getSurname } from '../../domain/names.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import { isEquipmentFree } from '../availability/bookings.js';
import { isListed } from '../catalog/filters.js';
import {
  hasDocumentsValidOn,
  selectEligibleOperators,
  type EligibleOperator,
} from '../operators/eligible-operators.js';
import type { Candidate, CandidateLabel, UnavailableReason } from './schemas.js';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A request with its site's coordinates. */
export interface MatchCriteria extends DateRange, Coordinates {
  companyId: string;
  kind: EquipmentKind;
  tonnage: number;
  offeredRate: number;
  radiusKm: number;
}

const UNIT_COLUMNS = [
  'id',
  'ownerUserId',
  'companyId',
  'kind',
  'model',
  'tonnage',
  'region',
  'district',
  'dailyRate',
  'verification',
  'documentsValidUntil',
] as const;

interface Unit extends Pick<Selectable<Equipment>, (typeof UNIT_COLUMNS)[number]> {
  distanceKm: number;
}

export type UnitQuery = SelectQueryBuilder<DB, 'equipment', Unit>;

/** A unit with the operator that an offer would name. */
interface UnitRow extends Unit {
  supplierName: string;
  operatorId: string | null;
  operatorName: string | null;
  operatorDocumentsValidUntil: string | null;
}

interface UnitAssessment {
  unit: UnitRow;
  /** Why the unit is not a candidate, or `null` if it is one. */
  exclusionReason: UnavailableReason | null;
}

/** Written exactly as the expression of the `equipment_matching` index. */
export function getChordDistance({ lat, lng }: Coordinates): RawBuilder<number> {
  return sql`(sphere_point(equipment.base_lat, equipment.base_lng) <-> sphere_point(${lat}, ${lng}))`;
}

export function getDistanceKm(coordinates: Coordinates): RawBuilder<number> {
  return sql`chord_to_km(${getChordDistance(coordinates)})`;
}

export function roundDistance(distanceKm: number): number {
  return Math.round(distanceKm * 10) / 10;
}

/** The expiry date is tested too, because `verification` is stale between midnight and the daily job. */
export function isUnitListed(today: string): RawBuilder<boolean> {
  return sql`(${isListed} and ${hasDocumentsValidOn('equipment', today)})`;
}

/** Selects the eligible operators of the owner of the outer query's unit. */
export function selectOwnerOperators(
  context: AppContext,
  criteria: MatchCriteria,
): SelectQueryBuilder<DB, 'operators', EligibleOperator> {
  return selectEligibleOperators(context.db, criteria, getToday(context.clock)).where(
    'operators.ownerUserId',
    '=',
    sql.ref<string>('equipment.ownerUserId'),
  );
}

export function selectUnits(context: AppContext, distanceKm: RawBuilder<number>): UnitQuery {
  return context.db.selectFrom('equipment').select(UNIT_COLUMNS).select(distanceKm.as('distanceKm'));
}

/** Adds the supplier and the operator to the rows of `units`, which is cheaper than finding those rows again by id. */
export function selectUnitDetails(
  context: AppContext,
  criteria: MatchCriteria,
  units: AliasableExpression<Unit>,
): SelectQueryBuilder<DB, 'companies', UnitRow> {
  return context.db
    .selectFrom(units.as('equipment'))
    .innerJoin('companies', 'companies.id', 'equipment.companyId')
    .leftJoinLateral(selectOwnerOperators(context, criteria).limit(1).as('operator'), (join) => join.onTrue())
    .selectAll('equipment')
    .select([
      'companies.name as supplierName',
      'operator.id as operatorId',
      'operator.name as operatorName',
      'operator.documentsValidUntil as operatorDocumentsValidUntil',
    ]);
}

export function listLabels(unit: UnitRow, criteria: MatchCriteria): CandidateLabel[] {
  const expiryDates = [unit.documentsValidUntil, unit.operatorDocumentsValidUntil];
  const labels: CandidateLabel[] = [];
  if (unit.tonnage < criteria.tonnage) labels.push('smallerThanRequested');
  if (expiryDates.some((date) => date !== null && date < criteria.endDate)) labels.push('documentExpires');
  if (unit.companyId === criteria.companyId) labels.push('ownCompany');
  if (unit.operatorId === null) labels.push('noOperator');
  return labels;
}

export function buildCandidate(unit: UnitRow, criteria: MatchCriteria): Candidate {
  return {
    equipmentId: unit.id,
    kind: unit.kind,
    model: unit.model,
    tonnage: unit.tonnage,
    region: unit.region,
    district: unit.district,
    dailyRate: unit.dailyRate,
    verification: unit.verification,
    supplierName: unit.supplierName,
    capacity: formatCapacity(unit.tonnage),
    distanceKm: roundDistance(unit.distanceKm),
    operatorSurname: unit.operatorName && getSurname(unit.operatorName),
    labels: listLabels(unit, criteria),
    allowedActions: unit.operatorId === null ? [] : ['sendOffer'],
  };
}

function findExclusionReason(
  unit: UnitRow & { isListed: boolean; isFree: boolean },
  criteria: MatchCriteria,
): UnavailableReason | null {
  if (!unit.isListed) return 'unitNotListed';
  if (unit.kind !== criteria.kind) return 'unitKindDiffers';
  if (!unit.isFree) return 'unitBooked';
  if (unit.distanceKm > criteria.radiusKm) return 'unitOutsideRadius';
  return null;
}

/** Applies the matching rules to one unit. */
export async function assessUnit(
  context: AppContext,
  criteria: MatchCriteria,
  equipmentId: string,
): Promise<UnitAssessment> {
  const units = selectUnits(context, getDistanceKm(criteria))
    .select(isUnitListed(getToday(context.clock)).as('isListed'))
    .where('equipment.id', '=', equipmentId);
  const unit = await selectUnitDetails(context, criteria, units)
    .select([sql.ref<boolean>('equipment.isListed').as('isListed'), isEquipmentFree(criteria).as('isFree')])
    .executeTakeFirst();
  if (!unit) throw createNotFoundError('Equipment', equipmentId);
  return { unit, exclusionReason: findExclusionReason(unit, criteria) };
}

/** Why the unit cannot be sent an offer, or `null` if it can. */
export function getUnavailableReason({ unit, exclusionReason }: UnitAssessment): UnavailableReason | null {
  return exclusionReason ?? (unit.operatorId === null ? 'noEligibleOperator' : null);
}

/** Throws 409, with the reason as its code, if the unit is not a candidate. */
export async function requireCandidateUnit(
  context: AppContext,
  criteria: MatchCriteria,
  equipmentId: string,
): Promise<UnitRow> {
  const { unit, exclusionReason } = await assessUnit(context, criteria, equipmentId);
  if (exclusionReason) throw new ApiError(exclusionReason, `Equipment ${equipmentId} does not match the request.`);
  return unit;
}
