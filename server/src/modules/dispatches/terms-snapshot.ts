import type { Database } from '../../db/database.js';
import type { QualDocType } from '../../domain/equipment.js';
import type { ContractParty, HireTerms, TermsSnapshot } from '../../domain/terms.js';
import { requireBizRegNo } from '../companies/biz-reg-no.js';

interface PartySource {
  companyId: string;
  contactName: string;
  phone: string | null;
}

interface SnapshotSources {
  lessor: PartySource;
  lessee: PartySource;
  siteId: string;
  equipmentId: string;
  operatorId: string;
  hire: HireTerms;
}

export function loadPartySource(db: Database, userId: string): Promise<PartySource> {
  return db
    .selectFrom('users')
    .select(['companyId', 'displayName as contactName', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

async function loadParty(db: Database, { companyId, contactName, phone }: PartySource): Promise<ContractParty> {
  await requireBizRegNo(db, companyId);
  const company = await db
    .selectFrom('companies')
    .select(['name as companyName', 'bizRegNo', 'representativeName', 'address', 'phone'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  return { ...company, contactName, phone: phone ?? company.phone };
}

async function loadEquipment(db: Database, equipmentId: string): Promise<TermsSnapshot['equipment']> {
  const equipment = await db
    .selectFrom('equipment')
    .select(['kind', 'model', 'tonnage', 'plateNo'])
    .where('id', '=', equipmentId)
    .executeTakeFirstOrThrow();
  const qualDocs = await db
    .selectFrom('qualDocs')
    .select(['docType', 'expiresOn'])
    .where('subjectId', '=', equipmentId)
    .where('retiredAt', 'is', null)
    .execute();
  const getExpiryDate = (docType: QualDocType): string | null =>
    qualDocs.find((qualDoc) => qualDoc.docType === docType)?.expiresOn ?? null;
  return {
    ...equipment,
    inspectionExpiresOn: getExpiryDate('inspection'),
    insuranceExpiresOn: getExpiryDate('insurance'),
  };
}

/** Copies what a contract states from the rows as they are now. */
export async function buildTermsSnapshot(db: Database, sources: SnapshotSources): Promise<TermsSnapshot> {
  return {
    lessor: await loadParty(db, sources.lessor),
    lessee: await loadParty(db, sources.lessee),
    site: await db
      .selectFrom('sites')
      .select(['name', 'address', 'clientName', 'managerName', 'managerPhone'])
      .select(['guaranteeType', 'guarantor', 'guaranteeNo'])
      .where('id', '=', sources.siteId)
      .executeTakeFirstOrThrow(),
    equipment: await loadEquipment(db, sources.equipmentId),
    operator: await db
      .selectFrom('operators')
      .select(['id', 'name', 'phone'])
      .where('id', '=', sources.operatorId)
      .executeTakeFirstOrThrow(),
    hire: sources.hire,
  };
}
