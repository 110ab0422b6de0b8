import { KOREAN_KIND_NAMES } from '../../domain/equipment.js';
import { formatKoreanCapacity } from '../../domain/korean-format.js';
import type { WorkPlanInput } from '../inputs.js';
import type { Cell, Form, Table } from '../layout/form.js';
import {
  createFieldTable,
  createHeading,
  createLabels,
  createNote,
  createPlaceholder,
  createStrongValue,
  createValue,
} from './cells.js';
import { buildDispatchForm } from './dispatch-form.js';
import { COMMON_HAZARDS, WORK_PLAN_VARIANTS, type Hazard } from './hazards.js';
import {
  describeContact,
  describeExpiry,
  describePeriod,
  describeSignalman,
  describeSignalMethods,
  describeWorkHours,
  LICENSE_NAMES,
} from './phrases.js';

const BRIEFING_ROW_COUNT = 8;

function createSiteAnswer(answer: string | null): Cell {
  return answer ? createValue(answer) : createPlaceholder('현장 확인 필요');
}

function createHazardTable(hazards: Hazard[]): Table {
  return {
    type: 'table',
    columnWeights: [19, 61, 20],
    minRowHeight: 28,
    keepTogether: true,
    headerRow: createLabels('위험 요인', '안전 대책', '관련 조항'),
    rows: hazards.map(([hazard, control, articles]) => [
      createStrongValue(hazard, 'center'),
      createValue(control),
      createPlaceholder(articles, 'center'),
    ]),
  };
}

function createBriefingTable(): Table {
  const columnTitles = ['소속', '성명', '서명', '소속', '성명', '서명'];
  return {
    type: 'table',
    columnWeights: columnTitles.map(() => 1),
    headerRow: createLabels(...columnTitles),
    rows: Array.from({ length: BRIEFING_ROW_COUNT }, () => columnTitles.map(() => createValue(''))),
    minRowHeight: 26,
    keepTogether: true,
  };
}

export function buildWorkPlan(input: WorkPlanInput): Form {
  const { site, equipment, operator, hire, lessor, lessee } = input.terms;
  const { workDetails } = input;
  const { formName, requiresSupervisor, hazards } = WORK_PLAN_VARIANTS[equipment.kind];
  const supervisor = requiresSupervisor ? createSiteAnswer(workDetails.supervisorName) : workDetails.supervisorName;
  return buildDispatchForm(input, {
    title: '작업계획서',
    subtitle: formName,
    blocks: [
      createHeading('1. 작업 개요'),
      createFieldTable([
        [
          ['현장명', site.name],
          ['시공사', lessee.companyName],
        ],
        [['소재지', site.address]],
        [
          ['작업기간', describePeriod(hire)],
          ['작업시간', describeWorkHours(hire.hours)],
        ],
        [
          ['관리책임자', describeContact(site.managerName, site.managerPhone)],
          ['작업지휘자', supervisor],
        ],
        [
          ['유도자·신호수', describeSignalman(workDetails)],
          ['신호 방법', describeSignalMethods(workDetails)],
        ],
      ]),
      createHeading('2. 장비의 종류 및 성능'),
      createFieldTable([
        [
          ['장비명', KOREAN_KIND_NAMES[equipment.kind]],
          ['등록번호', equipment.plateNo],
        ],
        [
          ['형식·규격', `${equipment.model} · ${formatKoreanCapacity(equipment)}`],
          ['임대 업체', lessor.companyName],
        ],
        [
          ['조종사', describeContact(operator.name, operator.phone)],
          ['면허 종류', LICENSE_NAMES[equipment.kind]],
        ],
        [
          ['검사 유효기간', describeExpiry(equipment.inspectionExpiresOn)],
          ['보험 기간', describeExpiry(equipment.insuranceExpiresOn)],
        ],
      ]),
      createHeading('3. 사전조사 및 작업방법'),
      createFieldTable(
        [
          [['작업 내용', createSiteAnswer(workDetails.workDescription)]],
          [['지형 및 지반상태', createSiteAnswer(workDetails.groundCondition)]],
          [['운행경로', createSiteAnswer(workDetails.travelRoute)]],
          [['작업방법', createSiteAnswer(workDetails.workMethod)]],
        ],
        { minRowHeight: 72 },
      ),
      createHeading('4. 위험 요인 및 안전 대책'),
      createHazardTable([...hazards, ...COMMON_HAZARDS]),
      createNote('관련 조항은 「산업안전보건기준에 관한 규칙」의 조문이다.'),
      createHeading('5. 작업계획 교육 확인'),
      createBriefingTable(),
      createNote('위 근로자는 작업 전에 이 작업계획의 내용을 안내받았음을 확인한다.'),
    ],
  });
}
