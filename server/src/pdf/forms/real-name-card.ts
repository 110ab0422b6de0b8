import { KOREAN_KIND_NAMES } from '../../domain/equipment.js';
import { formatDateRange, formatKoreanCapacity, formatPhone } from '../../domain/korean-format.js';
import type { RealNameCardInput } from '../inputs.js';
import type { Form } from '../layout/form.js';
import { createLabel, createStrongValue, createValue } from './cells.js';
import { buildDispatchForm } from './dispatch-form.js';
import { describeContact, describeExpiry, describeSignalman, LICENSE_NAMES } from './phrases.js';

/** Leaves room for the header and the QR code, so that the card is always one page. */
const MAX_TABLE_HEIGHT = 490;

export function buildRealNameCard(input: RealNameCardInput): Form {
  const { site, equipment, operator, hire, lessor } = input.terms;
  const fields = [
    ['현장명', createValue(site.name)],
    ['업체명', createValue(lessor.companyName)],
    ['장비명', createStrongValue(KOREAN_KIND_NAMES[equipment.kind])],
    ['규격', createValue(`${formatKoreanCapacity(equipment)} · ${equipment.model}`)],
    ['등록번호', createStrongValue(equipment.plateNo)],
    ['운전원', createStrongValue(operator.name)],
    ['운전원 연락처', createValue(operator.phone && formatPhone(operator.phone))],
    ['면허 종류', createValue(LICENSE_NAMES[equipment.kind])],
    ['검사 유효기간', createValue(describeExpiry(equipment.inspectionExpiresOn))],
    ['보험 기간', createValue(describeExpiry(equipment.insuranceExpiresOn))],
    ['사용기간', createStrongValue(formatDateRange(hire))],
    ['관리책임자', createValue(describeContact(site.managerName, site.managerPhone))],
    ['유도자', createValue(describeSignalman(input.workDetails))],
  ] as const;
  return buildDispatchForm(input, {
    title: '장비 실명제 카드',
    blocks: [
      {
        type: 'table',
        columnWeights: [30, 70],
        rows: fields.map(([label, value]) => [createLabel(label), value]),
        fontSize: 19,
        minRowHeight: 32,
        maxHeight: MAX_TABLE_HEIGHT,
      },
      {
        type: 'qrCode',
        url: input.cardUrl,
        title: '오늘 기준 유효 여부 확인',
        description:
          '휴대전화 카메라로 QR 코드를 비추면 이 장비와 운전원의 배차 여부와 자격 서류의 유효 여부를 볼 수 있습니다.',
      },
    ],
  });
}
