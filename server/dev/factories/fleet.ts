import { randomInt } from 'node:crypto';
import type { Insertable, Selectable } from 'kysely';
import { getToday } from '../../src/clock.js';
import type { AppContext } from '../../src/context.js';
import type { Equipment, Operators, SubjectType } from '../../src/db/generated/schema.js';
import { addCalendarDays } from '../../src/domain/calendar.js';
import { equipmentKindSchema, type QualDocType } from '../../src/domain/equipment.js';
import { REQUIRED_DOC_TYPES } from '../../src/modules/qual-docs/verification.js';
import { createFile } from './files.js';
import { DEFAULT_LOCATION } from './sites.js';

const DOCUMENT_VALIDITY_DAYS = 365;

interface Supplier {
  id: string;
  companyId: string;
}

async function insertQualDocs(
  context: AppContext,
  owner: Supplier,
  subject: { subjectType: SubjectType; subjectId: string },
  expiryDates: Partial<Record<QualDocType, string | null>>,
): Promise<void> {
  for (const docType of REQUIRED_DOC_TYPES[subject.subjectType]) {
    const expiresOn = expiryDates[docType] ?? null;
    const fileKey = await createFile(context, owner);
    await context.db
      .insertInto('qualDocs')
      .values({ ...subject, docType, fileKey, expiresOn, uploadedAt: context.clock.getNow() })
      .execute();
  }
}

/** Inserts a verified excavator. Its inspection and insurance expire on `documentsValidUntil`. */
export async function createEquipment(
  context: AppContext,
  owner: Supplier,
  overrides: Partial<Insertable<Equipment>> = {},
): Promise<Selectable<Equipment>> {
  const equipment = await context.db
    .insertInto('equipment')
    .values({
      ownerUserId: owner.id,
      companyId: owner.companyId,
      kind: 'excavator',
      model: 'DX140LC-7',
      tonnage: 14,
      plateNo: `경기${randomInt(10, 100)}가${randomInt(1000, 10_000)}`,
      region: DEFAULT_LOCATION.region,
      district: DEFAULT_LOCATION.district,
      baseLat: DEFAULT_LOCATION.lat,
      baseLng: DEFAULT_LOCATION.lng,
      dailyRate: 750_000,
      verification: 'verified',
      documentsValidUntil: addCalendarDays(getToday(context.clock), DOCUMENT_VALIDITY_DAYS),
      createdAt: context.clock.getNow(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertQualDocs(
    context,
    owner,
    { subjectType: 'equipment', subjectId: equipment.id },
    { inspection: equipment.documentsValidUntil, insurance: equipment.documentsValidUntil },
  );
  return equipment;
}

/** Inserts a verified operator who may operate every kind. The licence expires on `documentsValidUntil`. */
export async function createOperator(
  context: AppContext,
  owner: Supplier,
  overrides: Partial<Insertable<Operators>> = {},
): Promise<Selectable<Operators>> {
  const operator = await context.db
    .insertInto('operators')
    .values({
      ownerUserId: owner.id,
      name: '박상철',
      phone: '01055500217',
      licenseKinds: equipmentKindSchema.options,
      verification: 'verified',
      consentConfirmedAt: context.clock.getNow(),
      createdAt: context.clock.getNow(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertQualDocs(
    context,
    owner,
    { subjectType: 'operator', subjectId: operator.id },
    { license: operator.documentsValidUntil },
  );
  return operator;
}
