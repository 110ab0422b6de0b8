import type { AppContext } from '../../context.js';
import { isConstraintViolation, runInTransaction } from '../../db/database.js';
import { getProvinceCode } from '../../domain/regions.js';
import { createFieldError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import { withdrawOpenOffers } from '../offers/withdraw-offers.js';
import { resetVerification } from '../qual-docs/remove-documents.js';
import { requireOwnSubject, type Subject } from '../qual-docs/subjects.js';
import { getOwnEquipment } from './read-equipment.js';
import type { EquipmentInput, OwnEquipment } from './schemas.js';

type EquipmentColumns = Omit<EquipmentInput, 'capacity'> & { tonnage: number; region: string };

function getEquipmentColumns({ capacity, ...input }: EquipmentInput): EquipmentColumns {
  return { ...input, tonnage: capacity, region: getProvinceCode(input.district) };
}

function throwPlateConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'equipment_plate_no_per_company')) throw error;
  throw createFieldError('plateNo', 'plateNoTaken', 'Another unit of the company has this plateNo.');
}

export async function createEquipment(
  context: AppContext,
  user: CurrentUser,
  input: EquipmentInput,
): Promise<OwnEquipment> {
  const ownership = { ownerUserId: user.id, companyId: user.companyId };
  const { id } = await context.db
    .insertInto('equipment')
    .values({ ...getEquipmentColumns(input), ...ownership, createdAt: context.clock.getNow() })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(throwPlateConflict);
  return getOwnEquipment(context, user, id);
}

/** Another plate or kind makes it another machine, which the existing documents do not describe. */
export async function updateEquipment(
  context: AppContext,
  user: CurrentUser,
  id: string,
  input: EquipmentInput,
): Promise<OwnEquipment> {
  const subject: Subject = { subjectType: 'equipment', subjectId: id };
  await runInTransaction(context.db, async (transaction) => {
    await requireOwnSubject(transaction, user.id, subject);
    const previous = await transaction
      .selectFrom('equipment')
      .select(['plateNo', 'kind', 'tonnage'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('equipment')
      .set(getEquipmentColumns(input))
      .where('id', '=', id)
      .execute()
      .catch(throwPlateConflict);
    const isSameMachine = previous.plateNo === input.plateNo && previous.kind === input.kind;
    if (!isSameMachine || previous.tonnage !== input.capacity) {
      await withdrawOpenOffers(context, transaction, { equipmentId: id });
    }
    if (!isSameMachine) await resetVerification(context, transaction, subject);
  });
  return getOwnEquipment(context, user, id);
}

export async function setEquipmentActive(
  context: AppContext,
  user: CurrentUser,
  id: string,
  active: boolean,
): Promise<OwnEquipment> {
  await runInTransaction(context.db, async (transaction) => {
    await requireOwnSubject(transaction, user.id, { subjectType: 'equipment', subjectId: id });
    await transaction.updateTable('equipment').set({ active }).where('id', '=', id).execute();
    if (!active) await withdrawOpenOffers(context, transaction, { equipmentId: id });
  });
  return getOwnEquipment(context, user, id);
}
