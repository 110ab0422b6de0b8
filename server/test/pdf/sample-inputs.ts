import sharp from 'sharp';
import type { TermsSnapshot, WorkDetails } from '../../src/domain/terms.js';
import type {
  Approval,
  GeneratedDocumentInput,
  RealNameCardInput,
  RentalContractInput,
  SignalmanFormInput,
  StatementInput,
  WorkPlanInput,
  WorkReportInput,
} from '../../src/pdf/inputs.js';

const TERMS: TermsSnapshot = {
  lessor: {
    companyName: '한울중기',
    bizRegNo: '1248100998',
    representativeName: '박성호',
    address: '경기도 화성시 남양읍 시청로 159',
    contactName: '박성호',
    phone: '+821023456789',
  },
  lessee: {
    companyName: '세진건설(주)',
    bizRegNo: '2208162517',
    representativeName: null,
    address: '서울특별시 송파구 법원로 128',
    contactName: '김민준',
    phone: '+821012345678',
  },
  site: {
    name: '동탄 물류센터 신축공사',
    address: '경기도 화성시 동탄산단6길 15',
    clientName: '동탄로지스(주)',
    managerName: '김민준',
    managerPhone: '+821012345678',
    guaranteeType: 'perSite',
    guarantor: '건설공제조합',
    guaranteeNo: '2027-0412',
  },
  equipment: {
    kind: 'excavator',
    model: 'DX140LC-7',
    tonnage: 14,
    plateNo: '경기02가4817',
    inspectionExpiresOn: '2028-03-31',
    insuranceExpiresOn: '2027-12-31',
  },
  operator: { id: '0b0e7a52-3c0f-4a55-9a43-6c2f6f1d7c11', name: '이정훈', phone: '+821034567890' },
  hire: {
    startDate: '2027-06-14',
    endDate: '2027-06-18',
    hours: '08:00-17:00',
    dailyRate: 750_000,
    overtimeRate: 93_750,
    paymentDays: 30,
    transportFee: 200_000,
    transportPayer: 'lessee',
    fuelPayer: 'lessee',
    signalman: true,
    notes: '브레이커 지참. 2번 게이트로 진입.',
  },
};

export const WORK_DETAILS: WorkDetails = {
  workDescription: '우수관로 터파기 및 되메우기',
  groundCondition: '평탄한 다짐 지반, 일부 성토 구간',
  travelRoute: '2번 게이트 → 가설도로 → B동 동측',
  workMethod: null,
  supervisorName: null,
  signalmanName: '최유진',
  signalmanCompany: '세진건설(주)',
  signalmanPhone: '+821045678901',
  signalMethods: ['hand', 'radio'],
};

export const APPROVAL: Approval = {
  approverName: '정서연',
  approverCompanyName: '세진건설(주)',
  approvedAt: new Date('2027-06-09T01:12:00Z'),
  reviewedSha256: '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08',
  isSelfApproval: false,
};

export const CONTRACT: RentalContractInput = {
  docType: 'rentalContract',
  documentNo: '2027-0608-0142',
  version: 1,
  authorName: '김민준',
  createdAt: new Date('2027-06-08T00:38:00Z'),
  terms: TERMS,
  signatures: {
    lessee: { signerName: '김민준', signedAt: new Date('2027-06-07T23:10:00Z') },
    lessor: { signerName: '박성호', signedAt: new Date('2027-06-08T00:38:00Z') },
  },
  effectiveFrom: null,
  approval: null,
};

export const WORK_REPORT: WorkReportInput = {
  ...CONTRACT,
  docType: 'workReport',
  report: {
    date: '2027-06-15',
    dayType: 'half',
    hours: 4,
    overtime: 1.5,
    description: 'B동 동측 우수관로 터파기 40 m',
    photoJpeg: null,
    submission: { signerName: '박성호', signedAt: new Date('2027-06-15T08:20:00Z') },
    confirmation: { signerName: '김민준', signedAt: new Date('2027-06-15T09:05:00Z') },
  },
};

const UNIT = { kind: 'excavator', plateNo: '경기02가4817' } as const;

export const STATEMENT: StatementInput = {
  docType: 'statement',
  documentNo: '2027-06-0031',
  createdAt: new Date('2027-07-01T00:00:00Z'),
  month: '2027-06',
  siteName: TERMS.site.name,
  supplier: TERMS.lessor,
  customer: TERMS.lessee,
  rows: [
    { ...UNIT, date: '2027-06-14', item: 'full', hours: 8, unitPrice: 750_000, amount: 750_000, vat: 75_000 },
    { ...UNIT, date: '2027-06-14', item: 'transport', hours: null, unitPrice: 200_000, amount: 200_000, vat: 20_000 },
    { ...UNIT, date: '2027-06-15', item: 'overtime', hours: 1.5, unitPrice: 93_750, amount: 140_625, vat: 14_062 },
  ],
  totals: { amount: 1_090_625, vat: 109_062, total: 1_199_687 },
  dueDate: '2027-07-18',
  unconfirmedReports: [{ ...UNIT, date: '2027-06-16', dayType: 'full', hours: 8, overtime: 0 }],
};

export const WORK_PLAN: WorkPlanInput = { ...CONTRACT, docType: 'workPlan', workDetails: WORK_DETAILS };

export const SIGNALMAN_FORM: SignalmanFormInput = { ...WORK_PLAN, docType: 'signalmanForm' };

export const REAL_NAME_CARD: RealNameCardInput = {
  ...WORK_PLAN,
  docType: 'realNameCard',
  cardUrl: 'https://jangbiro.example/cards/3q2-7wABAgMEBQYHCAkKCw',
};

/** Returns `input` with some fields of its terms replaced. */
export function overrideTerms<Input extends GeneratedDocumentInput>(
  input: Input,
  overrides: { [Section in keyof TermsSnapshot]?: Partial<TermsSnapshot[Section]> },
): Input {
  const sections = Object.entries(overrides).map(([name, fields]) => [
    name,
    { ...input.terms[name as keyof TermsSnapshot], ...fields },
  ]);
  return { ...input, terms: { ...input.terms, ...Object.fromEntries(sections) } };
}

export function createJpeg() {
  return sharp({ create: { width: 64, height: 40, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}
