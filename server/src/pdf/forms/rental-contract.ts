import { countDays } from '../../domain/calendar.js';
import { KOREAN_KIND_NAMES } from '../../domain/equipment.js';
import { formatDate, formatKoreanCapacity, formatWon } from '../../domain/korean-format.js';
import type { GuaranteeType, TermsSnapshot } from '../../domain/terms.js';
import type { RentalContractInput } from '../inputs.js';
import type { Block, Form, Table } from '../layout/form.js';
import { createFieldTable, createHeading, createLabel, createNote, createStrongValue, createValue } from './cells.js';
import { buildDispatchForm } from './dispatch-form.js';
import { createPartyTable } from './party-table.js';
import {
  createSignatureCell,
  describeAmount,
  describeContact,
  describeExpiry,
  describePeriod,
  describeWorkHours,
} from './phrases.js';

const PAYER_NAMES = { lessee: '임차인 부담', lessor: '임대인 부담' };

const GUARANTEE_NAMES: Record<GuaranteeType, string | null> = {
  perSite: '현장별 보증',
  perContract: '계약별 보증',
  directPayment: '발주자 직접 지급',
  none: '보증 없음',
  unknown: null,
};

const GENERAL_CONDITIONS: [title: string, text: string][] = [
  [
    '가동시간',
    '가동시간은 임대인이 제출하고 임차인이 확인한 작업일보에 따른다. 반일 작업은 일당의 50%를 지급하고, 우천이나 고장 등으로 작업하지 않은 날은 지급하지 않는다.',
  ],
  ['사용금액', '사용금액에는 조종사의 급여가 포함된다. 기준 가동시간을 넘는 작업에는 이 계약의 연장 단가를 적용한다.'],
  ['전대 금지', '임차인은 장비를 제3자에게 다시 빌려주거나 계약한 현장 밖에서 사용할 수 없다.'],
  [
    '위험 고지',
    '임차인은 작업 전에 지하 매설물, 가공 전선 등 현장의 위험 요소를 조종사에게 알리고 필요한 안전조치를 한다.',
  ],
  [
    '손해 부담',
    '계약의 해제 또는 이행 중에 생긴 손해는 책임 있는 당사자가 부담한다. 천재지변 등 어느 쪽의 책임도 아닌 사유로 생긴 손해는 양 당사자가 협의하여 나누어 부담한다.',
  ],
  [
    '해제·해지',
    '각 당사자는 사용 개시일 전에는 사유를 알리고 계약을 해제할 수 있으며, 개시일부터는 남은 기간에 대하여 해지할 수 있다. 이미 가동한 날의 사용금액은 정산하여 지급한다.',
  ],
  ['분쟁 해결', '분쟁은 양 당사자의 합의로 해결하고, 합의가 되지 않으면 건설분쟁조정위원회에 조정을 신청할 수 있다.'],
  [
    '전자서명',
    '양 당사자는 이 계약을 전자문서로 작성하고 전자서명으로 체결하는 데 동의한다. 임차인의 배차 제안과 임대인의 수락, 변경 제안과 그에 대한 동의를 각자의 서명으로 본다.',
  ],
];

function describeGuarantee({ guaranteeType, guarantor, guaranteeNo }: TermsSnapshot['site']): string | null {
  const name = GUARANTEE_NAMES[guaranteeType];
  return name && [name, guarantor, guaranteeNo && `보증번호 ${guaranteeNo}`].filter(Boolean).join(' · ');
}

function createEquipmentTable({ equipment, operator }: TermsSnapshot, equipmentTerm: string): Table {
  const insuranceExpiry = describeExpiry(equipment.insuranceExpiresOn);
  return createFieldTable([
    [
      [`${equipmentTerm}명`, KOREAN_KIND_NAMES[equipment.kind]],
      ['등록번호', equipment.plateNo],
    ],
    [
      ['형식', equipment.model],
      ['규격', formatKoreanCapacity(equipment)],
    ],
    [
      ['보험 가입 현황', insuranceExpiry && `가입 (${insuranceExpiry})`],
      ['정기검사 유효기간', describeExpiry(equipment.inspectionExpiresOn)],
    ],
    [['조종사', describeContact(operator.name, operator.phone)]],
  ]);
}

function createSiteTable({ site, lessee }: TermsSnapshot, hasGuarantee: boolean): Table {
  const rows: Parameters<typeof createFieldTable>[0] = [
    [['현장명', site.name]],
    [['소재지', site.address]],
    [
      ['발주자', site.clientName],
      ['임차인', lessee.companyName],
    ],
  ];
  if (hasGuarantee) rows.push([['대여대금 지급보증', describeGuarantee(site)]]);
  return createFieldTable(rows);
}

function buildPriceBlocks({ terms: { hire }, effectiveFrom }: RentalContractInput): Block[] {
  const dayCount = countDays(hire);
  const revisionNote = effectiveFrom ? ` ${formatDate(effectiveFrom)} 전의 작업에는 이전 판의 조건을 적용한다.` : '';
  return [
    createFieldTable([
      [['사용기간', describePeriod(hire)]],
      [['일당', createStrongValue(`${describeAmount(hire.dailyRate)}, 부가세 별도`)]],
      [['총 금액 (예상)', createStrongValue(`${describeAmount(hire.dailyRate * dayCount)}, 부가세 별도`)]],
      [['가동시간', `${describeWorkHours(hire.hours)} (1일 8시간, 월 200시간 기준)`]],
      [
        ['연장 단가', `시간당 ${formatWon(hire.overtimeRate)}`],
        ['신호수', hire.signalman ? '배치' : '배치 요청 없음'],
      ],
    ]),
    createNote(`총 금액은 일당에 ${dayCount}일을 곱한 예상액이며, 확인된 작업일보에 따라 정산한다.${revisionNote}`),
  ];
}

function createPaymentTable({ hire }: TermsSnapshot): Table {
  const transport = `${formatWon(hire.transportFee)} (${PAYER_NAMES[hire.transportPayer]})`;
  return createFieldTable([
    [['지급 시기', `사용기간 종료일과 매월 말일 중 먼저 오는 날부터 ${hire.paymentDays}일 이내`]],
    [['지급 방법', '월별 거래명세서에 따라 임대인이 지정한 계좌로 지급']],
    [
      ['운반비', transport],
      ['유류비', PAYER_NAMES[hire.fuelPayer]],
    ],
  ]);
}

export function buildRentalContract(input: RentalContractInput): Form {
  const { terms, signatures } = input;
  // An aerial lift truck is a motor vehicle, so the construction machinery statutes and their guarantee do not apply.
  const isConstructionMachine = terms.equipment.kind !== 'aerial';
  const equipmentTerm = isConstructionMachine ? '건설기계' : '장비';
  return buildDispatchForm(input, {
    title: `${equipmentTerm} 임대차계약서`,
    blocks: [
      createHeading(`1. ${equipmentTerm}`),
      createEquipmentTable(terms, equipmentTerm),
      createHeading('2. 현장'),
      createSiteTable(terms, isConstructionMachine),
      createHeading('3. 사용기간 및 사용금액'),
      ...buildPriceBlocks(input),
      createHeading('4. 지급 조건'),
      createPaymentTable(terms),
      createHeading('5. 특약 사항'),
      { type: 'table', columnWeights: [1], minRowHeight: 60, rows: [[createValue(terms.hire.notes || '없음')]] },
      createHeading('6. 일반조건'),
      {
        type: 'table',
        columnWeights: [17, 83],
        keepTogether: true,
        rows: GENERAL_CONDITIONS.map(([title, text], index) => [
          createLabel(`제${index + 1}조\n${title}`),
          createValue(text),
        ]),
      },
      createHeading('7. 계약 당사자'),
      createPartyTable({ title: '임대인', party: terms.lessor }, { title: '임차인', party: terms.lessee }, [
        createSignatureCell(signatures.lessor),
        createSignatureCell(signatures.lessee),
      ]),
      createNote('임대인과 임차인은 위 내용으로 임대차계약을 맺고, 이 전자문서를 각자 보관한다.'),
    ],
  });
}
