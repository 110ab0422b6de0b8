import type { Insertable, Selectable } from 'kysely';
import type { AppContext } from '../../src/context.js';
import type { Equipment, Operators, SubjectType } from '../../src/db/generated/schema.js';
import type { QualDocType } from '../../src/domain/equipment.js';
import { refreshVerification } from '../../src/modules/qual-docs/refresh-verification.js';
import type { Account } from '../factories/accounts.js';

export interface DemoDocument {
  docType: QualDocType;
  fileKey: string;
  expiresOn: string | null;
}

type UnitFields = Omit<Insertable<Equipment>, 'ownerUserId' | 'companyId' | 'createdAt'>;
type OperatorFields = Pick<Insertable<Operators>, 'name' | 'phone' | 'licenseKinds'>;

async function attachDocuments(
  context: AppContext,
  subject: { subjectType: SubjectType; subjectId: string },
  documents: DemoDocument[],
): Promise<void> {
  const uploadedAt = context.clock.getNow();
  await context.db
    .insertInto('qualDocs')
    .values(documents.map((document) => ({ ...subject, ...document, uploadedAt })))
    .execute();
  await refreshVerification(context, context.db, subject);
}

/** Inserts a unit whose verification follows from `documents`. */
export async function createDocumentedUnit(
  context: AppContext,
  owner: Account,
  fields: UnitFields,
  documents: DemoDocument[],
): Promise<Selectable<Equipment>> {
  const unit = await context.db
    .insertInto('equipment')
    .values({ ...fields, ownerUserId: owner.id, companyId: owner.companyId, createdAt: context.clock.getNow() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await attachDocuments(context, { subjectType: 'equipment', subjectId: unit.id }, documents);
  return unit;
}

/** Inserts an operator whose verification follows from `documents`, and returns the id. */
export async function createDocumentedOperator(
  context: AppContext,
  owner: Account,
  fields: OperatorFields,
  documents: DemoDocument[],
): Promise<string> {
  const now = context.clock.getNow();
  const { id } = await context.db
    .insertInto('operators')
    .values({ ...fields, ownerUserId: owner.id, consentConfirmedAt: now, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await attachDocuments(context, { subjectType: 'operator', subjectId: id }, documents);
  return id;
}
