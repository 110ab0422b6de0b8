import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { EquipmentKind } from '../../domain/equipment.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { selectCompanySites } from './access.js';
import { assessUnit, getUnavailableReason, isUnitListed } from './candidate.js';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, widenRadiusToReach } from './radius.js';
import type { UnitMatch, UnitMatchQuery } from './schemas.js';

interface ListedUnit {
  id: string;
  kind: EquipmentKind;
  model: string;
  tonnage: number;
  dailyRate: number;
  supplierName: string;
}

export function findListedUnit(context: AppContext, equipmentId: string): Promise<ListedUnit | undefined> {
  return context.db
    .selectFrom('equipment')
    .innerJoin('companies', 'companies.id', 'equipment.companyId')
    .select(['equipment.id', 'kind', 'model', 'tonnage', 'dailyRate', 'companies.name as supplierName'])
    .where('equipment.id', '=', equipmentId)
    .where(isUnitListed(getToday(context.clock)))
    .executeTakeFirst();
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
