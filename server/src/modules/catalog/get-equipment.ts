import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { formatCapacity } from '../../domain/equipment.js';
import { getSurname } from '../../domain/names.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { isOperatorQualifiedFor } from '../operators/eligible-operators.js';
import { isListed } from './filters.js';
import type { ListedEquipmentDetail } from './schemas.js';

const MAX_OPERATOR_COUNT = 3;
const MAX_BOOKED_RANGE_COUNT = 5;

/** What anyone may see before an offer: no base coordinates, plate, phone number or operator's given name. */
export async function getEquipment(
  { db, clock }: AppContext,
  user: CurrentUser,
  equipmentId: string,
): Promise<ListedEquipmentDetail> {
  const unit = await db
    .selectFrom('equipment')
    .innerJoin('companies', 'companies.id', 'equipment.companyId')
    .select(['equipment.id', 'kind', 'model', 'tonnage', 'region', 'district', 'dailyRate', 'verification'])
    .select(['equipment.ownerUserId', 'companies.name as companyName'])
    .where('equipment.id', '=', equipmentId)
    .where(isListed)
    .executeTakeFirstOrThrow(() => createNotFoundError('Equipment', equipmentId));

  const [documents, operators, bookedRanges] = await Promise.all([
    db
      .selectFrom('qualDocs')
      .select(['docType', 'expiresOn'])
      .where('subjectId', '=', unit.id)
      .where('retiredAt', 'is', null)
      .orderBy('docType')
      .execute(),
    db
      .selectFrom('operators')
      .select(['name', 'licenseKinds'])
      .where('ownerUserId', '=', unit.ownerUserId)
      .where(isOperatorQualifiedFor(unit.kind))
      .orderBy('createdAt')
      .limit(MAX_OPERATOR_COUNT)
      .execute(),
    db
      .selectFrom('bookings')
      .select(['startDate', 'endDate'])
      .where('equipmentId', '=', unit.id)
      .where('endDate', '>=', getToday(clock))
      .orderBy('startDate')
      .limit(MAX_BOOKED_RANGE_COUNT)
      .execute(),
  ]);

  return {
    ...unit,
    capacity: formatCapacity(unit.tonnage),
    documents,
    operators: operators.map(({ name, licenseKinds }) => ({ surname: getSurname(name), licenseKinds })),
    bookedRanges,
    allowedActions: user.roles.includes('requester') ? ['request'] : [],
  };
}
