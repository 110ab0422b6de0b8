import type { Selectable } from 'kysely';
import type { Equipment } from '../../src/db/generated/schema.js';
import {
  KOREAN_KIND_NAMES,
  qualDocTypeSchema,
  type EquipmentKind,
  type QualDocType,
} from '../../src/domain/equipment.js';
import type { Account } from '../factories/accounts.js';
import { createFile } from '../factories/files.js';
import { createDocumentedOperator, createDocumentedUnit, type DemoDocument } from './documented-fleet.js';
import { drawSampleDocument } from './sample-images.js';
import type { Timeline } from './timeline.js';

const REGISTRATION_DAY = -90;
const BASE = { region: '41', district: '41590', baseLat: 37.172, baseLng: 127.008 };

/** Days from today until each document expires. A missing key is a missing document. */
type ExpiryOffsets = Partial<Record<QualDocType, number | null>>;

interface DemoUnit {
  fields: { kind: EquipmentKind; model: string; tonnage: number; plateNo: string; dailyRate: number };
  expiryOffsets: ExpiryOffsets;
}

const IN_DATE: ExpiryOffsets = { registration: null, inspection: 290, insurance: 175 };

/** One unit in each verification state. */
const UNITS = {
  dump: {
    fields: { kind: 'dump', model: '엑시언트', tonnage: 25.5, plateNo: '경기06다7731', dailyRate: 720_000 },
    expiryOffsets: { ...IN_DATE, insurance: -1 },
  },
  crane: {
    fields: { kind: 'crane', model: 'GR-500N', tonnage: 50, plateNo: '경기07라1052', dailyRate: 1_400_000 },
    expiryOffsets: IN_DATE,
  },
  smallExcavator: {
    fields: { kind: 'excavator', model: 'DX55MT-5', tonnage: 5, plateNo: '경기02마3308', dailyRate: 620_000 },
    expiryOffsets: IN_DATE,
  },
  aerial: {
    fields: { kind: 'aerial', model: 'SKY450', tonnage: 3.5, plateNo: '경기87바5520', dailyRate: 600_000 },
    expiryOffsets: { ...IN_DATE, insurance: 18 },
  },
  forklift: {
    fields: { kind: 'forklift', model: '45D-9', tonnage: 4.5, plateNo: '경기04나2093', dailyRate: 500_000 },
    expiryOffsets: { registration: null, insurance: 210 },
  },
  excavator: {
    fields: { kind: 'excavator', model: 'DX140LC-7', tonnage: 14, plateNo: '경기02가4817', dailyRate: 750_000 },
    expiryOffsets: IN_DATE,
  },
} satisfies Record<string, DemoUnit>;

const OPERATORS: { name: string; phone: string; licenseKinds: EquipmentKind[]; birthDigits: string }[] = [
  { name: '박상철', phone: '01055500217', licenseKinds: ['excavator', 'dump'], birthDigits: '750312-1' },
  { name: '최병호', phone: '01055500463', licenseKinds: ['crane', 'forklift'], birthDigits: '680924-1' },
  { name: '정동욱', phone: '01055500591', licenseKinds: ['aerial'], birthDigits: '830105-1' },
  { name: '한영수', phone: '01055500738', licenseKinds: ['excavator'], birthDigits: '790717-1' },
];

export type SupplierUnits = Record<keyof typeof UNITS, Selectable<Equipment>>;

async function createDocuments(
  timeline: Timeline,
  owner: Account,
  fields: Record<string, string>,
  expiryOffsets: ExpiryOffsets,
): Promise<DemoDocument[]> {
  const documents: DemoDocument[] = [];
  for (const docType of qualDocTypeSchema.options) {
    const dayOffset = expiryOffsets[docType];
    if (dayOffset === undefined) continue;
    const expiresOn = dayOffset === null ? null : timeline.getDate(dayOffset);
    const content = await drawSampleDocument(docType, expiresOn ? { ...fields, 유효기간: `${expiresOn}까지` } : fields);
    const fileKey = await createFile(timeline.getContextOnDay(REGISTRATION_DAY), owner, { content });
    documents.push({ docType, expiresOn, fileKey });
  }
  return documents;
}

/** Creates an operator whose ID card the scan could not read, which leads to the mask editor. */
async function createOperatorUnderReview(timeline: Timeline, owner: Account): Promise<void> {
  const context = timeline.getContextHoursAgo(20);
  const fields = { 성명: '윤기태', 주민등록번호: '900101-1******' };
  const documents = await createDocuments(timeline, owner, fields, { license: null, safetyTraining: null });
  const content = await drawSampleDocument('idCard', { ...fields, 주민등록번호: '900101-1234567' });
  const fileKey = await createFile(context, owner, { content, maskStatus: 'needsReview', reviewPageIndexes: [0] });
  const operator = { name: fields.성명, phone: '01055500674', licenseKinds: ['forklift' as const] };
  await createDocumentedOperator(context, owner, operator, [
    ...documents,
    { docType: 'idCard', expiresOn: null, fileKey },
  ]);
}

async function createUnit(
  timeline: Timeline,
  owner: Account,
  { fields, expiryOffsets }: DemoUnit,
  dayOffset: number,
): Promise<Selectable<Equipment>> {
  const printedFields = {
    건설기계명: KOREAN_KIND_NAMES[fields.kind],
    등록번호: fields.plateNo,
    형식: fields.model,
    소유자: '한울중기',
  };
  const documents = await createDocuments(timeline, owner, printedFields, expiryOffsets);
  return createDocumentedUnit(timeline.getContextOnDay(dayOffset), owner, { ...BASE, ...fields }, documents);
}

/** Creates the fleet of the supplier's test login. */
export async function createSupplierFleet(timeline: Timeline, owner: Account): Promise<SupplierUnits> {
  for (const [index, { birthDigits, ...operator }] of OPERATORS.entries()) {
    const fields = { 성명: operator.name, 주민등록번호: `${birthDigits}******`, 주소: '경기도 화성시' };
    const documents = await createDocuments(timeline, owner, fields, {
      license: null,
      safetyTraining: null,
      idCard: null,
    });
    await createDocumentedOperator(timeline.getContextOnDay(REGISTRATION_DAY + index), owner, operator, documents);
  }
  await createOperatorUnderReview(timeline, owner);

  return {
    dump: await createUnit(timeline, owner, UNITS.dump, REGISTRATION_DAY),
    crane: await createUnit(timeline, owner, UNITS.crane, REGISTRATION_DAY + 1),
    smallExcavator: await createUnit(timeline, owner, UNITS.smallExcavator, REGISTRATION_DAY + 2),
    aerial: await createUnit(timeline, owner, UNITS.aerial, REGISTRATION_DAY + 3),
    forklift: await createUnit(timeline, owner, UNITS.forklift, REGISTRATION_DAY + 4),
    excavator: await createUnit(timeline, owner, UNITS.excavator, REGISTRATION_DAY + 5),
  };
}
