import { KOREAN_KIND_NAMES } from '../../domain/equipment.js';
import { formatDate, formatKoreanCapacity, formatWeekday } from '../../domain/korean-format.js';
import type { WorkReportInput } from '../inputs.js';
import type { Block, Form } from '../layout/form.js';
import { createFieldTable, createHeading, createStrongValue } from './cells.js';
import { buildDispatchForm } from './dispatch-form.js';
import { createSignatureCell, DAY_TYPE_NAMES } from './phrases.js';

export function buildWorkReport(input: WorkReportInput): Form {
  const { site, equipment, operator, lessor, lessee } = input.terms;
  const { report } = input;
  const photoBlocks: Block[] = report.photoJpeg
    ? [createHeading('작업 사진'), { type: 'photo', jpeg: report.photoJpeg }]
    : [];
  return buildDispatchForm(input, {
    title: '작업일보',
    blocks: [
      createHeading('작업 현황'),
      createFieldTable([
        [
          ['날짜', createStrongValue(`${formatDate(report.date)} (${formatWeekday(report.date)})`)],
          ['현장명', site.name],
        ],
        [
          ['건설기계명', `${KOREAN_KIND_NAMES[equipment.kind]} ${formatKoreanCapacity(equipment)}`],
          ['등록번호', equipment.plateNo],
        ],
        [
          ['운전자', operator.name],
          ['작업 구분', createStrongValue(DAY_TYPE_NAMES[report.dayType])],
        ],
        [
          ['작업시간', createStrongValue(`${report.hours}시간`)],
          ['연장시간', createStrongValue(`${report.overtime}시간`)],
        ],
      ]),
      createFieldTable([[['작업내용', report.description]]], { minRowHeight: 80 }),
      ...photoBlocks,
      createHeading('제출 및 확인'),
      createFieldTable(
        [
          [
            ['임대인', lessor.companyName],
            ['임차인', lessee.companyName],
          ],
          [
            ['제출', createSignatureCell(report.submission)],
            ['확인', createSignatureCell(report.confirmation)],
          ],
        ],
        { keepTogether: true },
      ),
    ],
  });
}
