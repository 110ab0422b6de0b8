import { formatDate, formatSeoulDate, formatSeoulDateTime } from '../../domain/korean-format.js';
import type { Approval, GeneratedDocumentInput, Signature } from '../inputs.js';
import type { Block, Cell, Form } from '../layout/form.js';
import { createFieldTable, createHeading, createLabel, createLabels, createNote, createValue } from './cells.js';

function createRecordRow(role: string, companyName: string, signature: Signature | null): Cell[] {
  return [
    createLabel(role),
    createValue(companyName),
    createValue(signature?.signerName ?? '서명 대기', 'center'),
    createValue(signature ? formatSeoulDateTime(signature.signedAt) : '', 'center'),
  ];
}

function createMaskingNote(maskedAt: Date): Block {
  return createNote(
    `승인 후 임대인이 사진의 일부를 더 가려 ${formatSeoulDateTime(maskedAt)}에 이 파일을 다시 만들었습니다. ` +
      '사진 외의 내용은 같으며, 승인자가 열람한 파일은 삭제되었습니다.',
  );
}

function buildRecordPage(input: GeneratedDocumentInput, title: string, approval: Approval): Block[] {
  const { terms, signatures } = input;
  return [
    { type: 'newPage', title: '전자서명 및 승인 기록' },
    createHeading('대상 문서'),
    createFieldTable([
      [
        ['문서명', title],
        ['현장명', terms.site.name],
      ],
      [
        ['문서번호', input.documentNo],
        ['버전', `제${input.version}판`],
      ],
      [
        ['작성자', input.authorName],
        ['작성 일시', formatSeoulDateTime(input.createdAt)],
      ],
    ]),
    createHeading('서명 및 승인'),
    {
      type: 'table',
      columnWeights: [17, 37, 22, 24],
      headerRow: createLabels('구분', '소속', '성명', '일시 (한국 표준시)'),
      rows: [
        createRecordRow('임차인 계약 서명', terms.lessee.companyName, signatures.lessee),
        createRecordRow('임대인 계약 서명', terms.lessor.companyName, signatures.lessor),
        createRecordRow(approval.isSelfApproval ? '승인 (본인 승인)' : '승인', approval.approverCompanyName, {
          signerName: approval.approverName,
          signedAt: approval.approvedAt,
        }),
      ],
    },
    ...(approval.isSelfApproval ? [createNote('승인을 요청한 사람이 직접 승인한 문서입니다.')] : []),
    createHeading('승인자가 열람한 파일'),
    createFieldTable([[['SHA-256', approval.reviewedSha256]]]),
    createNote('승인 도장과 이 기록 쪽을 넣기 전 파일의 해시값입니다. 파일이 한 글자라도 바뀌면 값이 달라집니다.'),
    ...(approval.photoMaskedAt ? [createMaskingNote(approval.photoMaskedAt)] : []),
  ];
}

/** Adds what all documents of a dispatch share: the reference line, the approval box and the record page. */
export function buildDispatchForm(
  input: GeneratedDocumentInput,
  { title, subtitle = null, blocks }: { title: string; subtitle?: string | null; blocks: Block[] },
): Form {
  const { approval, effectiveFrom } = input;
  const revisionNotice = effectiveFrom ? ` (${formatDate(effectiveFrom)}부터 적용)` : '';
  return {
    title,
    subtitle,
    reference: `문서번호 ${input.documentNo} · 제${input.version}판${revisionNotice}`,
    createdAt: input.createdAt,
    approvalBox: {
      authorName: input.authorName,
      authoredOn: formatSeoulDate(input.createdAt),
      approval: approval && { approverName: approval.approverName, approvedOn: formatSeoulDate(approval.approvedAt) },
    },
    blocks: approval ? [...blocks, ...buildRecordPage(input, title, approval)] : blocks,
  };
}
