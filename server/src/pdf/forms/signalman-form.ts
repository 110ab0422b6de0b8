import { KOREAN_KIND_NAMES } from '../../domain/equipment.js';
import { formatKoreanCapacity, formatPhone, formatSeoulDate } from '../../domain/korean-format.js';
import type { SignalmanFormInput } from '../inputs.js';
import type { Form } from '../layout/form.js';
import { createFieldTable, createHeading, createLabel, createNote, createPlaceholder, createValue } from './cells.js';
import { buildDispatchForm } from './dispatch-form.js';
import { describePeriod, describeSignalMethods } from './phrases.js';

const DUTIES = [
  '작업 전에 조종사와 신호 방법을 맞추고, 정해진 방법으로만 신호한다.',
  '조종사가 잘 볼 수 있고 장비의 작업 반경을 벗어난 안전한 위치에서 신호한다.',
  '작업 반경과 운행경로에 근로자와 보행자가 들어오지 않도록 통제한다.',
  '위험을 발견하면 즉시 정지 신호를 보내고 관리책임자에게 알린다.',
  '식별이 쉬운 조끼와 안전모를 착용하고, 신호 중에는 다른 일을 하지 않는다.',
];

const ROW_STYLE = { fontSize: 10, minRowHeight: 28 };

export function buildSignalmanForm(input: SignalmanFormInput): Form {
  const { site, equipment, hire, lessee } = input.terms;
  const { signalmanName, signalmanCompany, signalmanPhone } = input.workDetails;
  const signatureSpace = createPlaceholder('(서명 또는 인)', 'right');
  return buildDispatchForm(input, {
    title: '신호수 지정서',
    blocks: [
      createHeading('1. 지정 내용'),
      createFieldTable(
        [
          [['현장명', site.name]],
          [['소속', signalmanCompany]],
          [
            ['성명', signalmanName],
            ['연락처', signalmanPhone && formatPhone(signalmanPhone)],
          ],
          [
            [
              '담당 장비',
              `${KOREAN_KIND_NAMES[equipment.kind]} ${formatKoreanCapacity(equipment)} · ${equipment.plateNo}`,
            ],
          ],
          [['작업 장소', site.address]],
          [['지정 기간', describePeriod(hire)]],
          [['신호 방법', describeSignalMethods(input.workDetails)]],
        ],
        ROW_STYLE,
      ),
      createHeading('2. 임무'),
      {
        type: 'table',
        columnWeights: [6, 94],
        rows: DUTIES.map((duty, index) => [createLabel(`${index + 1}`), createValue(duty)]),
        ...ROW_STYLE,
      },
      createNote('「산업안전보건기준에 관한 규칙」 제40조(신호), 제200조(접촉 방지)'),
      { type: 'paragraph', style: 'declaration', text: '위 사람을 담당 장비의 신호수로 지정합니다.' },
      {
        type: 'table',
        columnWeights: [17, 53, 30],
        rows: [
          [createLabel('지정일'), { ...createValue(formatSeoulDate(input.createdAt)), columnSpan: 2 }],
          [createLabel('지정자'), createValue(`${lessee.companyName} ${site.managerName}`), signatureSpace],
          [createLabel('피지정자'), createValue(signalmanName), signatureSpace],
        ],
        ...ROW_STYLE,
        minRowHeight: 36,
        keepTogether: true,
      },
    ],
  });
}
