import type { Selectable } from 'kysely';
import type { Equipment } from '../../src/db/generated/schema.js';
import { qualDocTypeSchema, type QualDocType } from '../../src/domain/equipment.js';
import { computeSha256 } from '../../src/domain/hash.js';
import { REGION_DATA } from '../../src/domain/regions.js';
import { isExpiryDateRequired } from '../../src/modules/qual-docs/verification.js';
import { createAccount, type Account } from '../factories/accounts.js';
import { createFile } from '../factories/files.js';
import { createDocumentedOperator, createDocumentedUnit, type DemoDocument } from './documented-fleet.js';
import { COMPANY_PREFIXES, COMPANY_SUFFIXES, GIVEN_NAMES, SURNAMES, UNIT_MODELS } from './fleet-data.js';
import { drawSampleDocument } from './sample-images.js';
import type { Timeline } from './timeline.js';

const UNITS_PER_SUPPLIER = 4;
const REGISTRATION_DAY = -90;
const MAX_BASE_OFFSET_DEGREES = 0.015;
const DEFAULT_SUPPLIER_COUNT = 5;
const SUPPLIER_COUNT_BY_PROVINCE: Record<string, number> = {
  경기: 24,
  서울: 13,
  경남: 10,
  전남광주: 9,
  경북: 9,
  충남: 8,
  부산: 7,
  인천: 7,
  강원: 6,
  대전: 4,
  울산: 3,
  제주: 3,
  세종: 2,
};
/** The districts around the test login's sites, which get one more supplier each. */
const LOCAL_DISTRICT_NAMES = ['화성시', '오산시', '수원시', '용인시', '성남시'];

type Province = (typeof REGION_DATA.provinces)[number];
type District = Province['districts'][number];

export interface DemoSupplier {
  account: Account;
  units: Selectable<Equipment>[];
}

/** Returns a number in [0, 1) that depends on `seed` alone, so that every load gives the same fleet. */
function getFraction(seed: string): number {
  return Number.parseInt(computeSha256(seed).slice(0, 8), 16) / 2 ** 32;
}

function pickItem<Item>(items: Item[], seed: string): Item {
  const item = items[Math.floor(getFraction(seed) * items.length)];
  if (item === undefined) throw new Error(`items is empty for seed ${seed}`);
  return item;
}

async function createSupplier(
  timeline: Timeline,
  images: Map<QualDocType, Buffer>,
  { province, district, seed }: { province: Province; district: District; seed: string },
): Promise<DemoSupplier> {
  const context = timeline.getContextOnDay(REGISTRATION_DAY);
  const displayName = pickItem(SURNAMES, `${seed}/surname`) + pickItem(GIVEN_NAMES, `${seed}/name`);
  const companyName = pickItem(COMPANY_PREFIXES, `${seed}/prefix`) + pickItem(COMPANY_SUFFIXES, `${seed}/suffix`);
  const account = await createAccount(context, { roles: ['supplier'], displayName, companyName });

  const documents: DemoDocument[] = [];
  for (const [docType, content] of images) {
    const expiresOn = isExpiryDateRequired(docType)
      ? timeline.getDate(60 + Math.floor(300 * getFraction(seed + docType)))
      : null;
    documents.push({ docType, expiresOn, fileKey: await createFile(context, account, { content }) });
  }
  const [unitDocuments, operatorDocuments] = [documents.slice(0, 3), documents.slice(3)];

  const units = [];
  for (let index = 0; index < UNITS_PER_SUPPLIER; index++) {
    const getUnitFraction = (name: string): number => getFraction(`${seed}/${index}/${name}`);
    const { dailyRate, ...model } = pickItem(UNIT_MODELS, `${seed}/${index}`);
    const fields = {
      ...model,
      dailyRate: dailyRate + 10_000 * Math.round(6 * getUnitFraction('rate') - 3),
      plateNo: `${province.shortNameKo.slice(0, 2)}0${index + 2}가${1000 + Math.floor(9000 * getUnitFraction('plate'))}`,
      region: province.code,
      district: district.code,
      baseLat: district.lat + MAX_BASE_OFFSET_DEGREES * (2 * getUnitFraction('lat') - 1),
      baseLng: district.lng + MAX_BASE_OFFSET_DEGREES * (2 * getUnitFraction('lng') - 1),
    };
    units.push(await createDocumentedUnit(context, account, fields, unitDocuments));
  }
  const licenseKinds = [...new Set(units.map((unit) => unit.kind))];
  await createDocumentedOperator(
    context,
    account,
    { name: displayName, phone: account.phone, licenseKinds },
    operatorDocuments,
  );
  return { account, units };
}

function listSupplierDistricts(province: Province): District[] {
  const supplierCount = SUPPLIER_COUNT_BY_PROVINCE[province.shortNameKo] ?? DEFAULT_SUPPLIER_COUNT;
  return [
    ...province.districts.filter((district) => LOCAL_DISTRICT_NAMES.includes(district.nameKo)),
    ...Array.from({ length: supplierCount }, (_, index) => pickItem(province.districts, `${province.code}/${index}`)),
  ];
}

/** Creates about 500 verified units across every province. Their owners have no test login. */
export async function createNationwideFleet(timeline: Timeline): Promise<DemoSupplier[]> {
  const images = new Map<QualDocType, Buffer>();
  for (const docType of qualDocTypeSchema.options)
    images.set(docType, await drawSampleDocument(docType, { 구분: '시연용 견본' }));

  const suppliers = [];
  for (const province of REGION_DATA.provinces) {
    for (const [index, district] of listSupplierDistricts(province).entries()) {
      suppliers.push(await createSupplier(timeline, images, { province, district, seed: `${district.code}/${index}` }));
    }
  }
  return suppliers;
}
