import { formatDate, formatSeoulDateTime } from '../../domain/korean-format.js';
import { renderPublicPage, type PublicPage } from '../../http/public-page.js';
import type { RawResponse } from '../../http/raw-response.js';
import { DOCUMENT_TITLES } from '../documents/titles.js';
import { QUAL_DOC_TITLES } from '../qual-docs/titles.js';
import { isQualDoc, type SelectedDocument, type Selection } from './select-documents.js';

const DOC_TYPE_NAMES = { ...QUAL_DOC_TITLES, ...DOCUMENT_TITLES };

const RESEND_ADVICE = '서류가 필요하면 보낸 사람에게 다시 요청해 주세요.';

const REFUSALS = {
  unknown: {
    status: 404,
    icon: 'alert',
    title: '찾을 수 없는 링크입니다',
    description: '메일에 있는 주소를 끝까지 복사했는지 확인해 주세요.',
  },
  expired: { status: 410, icon: 'clock', title: '기한이 지난 링크입니다', description: RESEND_ADVICE },
  revoked: { status: 410, icon: 'alert', title: '보낸 쪽에서 회수한 링크입니다', description: RESEND_ADVICE },
  forbidden: {
    status: 403,
    icon: 'alert',
    title: '지금은 열 수 없는 서류입니다',
    description: '배차가 취소되었거나 공유할 수 없는 서류가 들어 있습니다. 보낸 사람에게 문의해 주세요.',
  },
  pending: {
    status: 409,
    icon: 'clock',
    title: '서류를 만들고 있습니다',
    description: '잠시 후 메일의 링크를 다시 열어 주세요.',
  },
  rateLimited: {
    status: 429,
    icon: 'clock',
    title: '짧은 시간에 너무 많이 내려받았습니다',
    description: '15분 뒤에 메일의 링크를 다시 열어 주세요.',
  },
} satisfies Record<string, Omit<PublicPage, 'tone'> & { status: number }>;

export function renderRefusalPage(reason: keyof typeof REFUSALS): RawResponse {
  const { status, ...page } = REFUSALS[reason];
  return renderPublicPage({ ...page, tone: 'neutral' }, status);
}

function describeDocument(document: SelectedDocument): string {
  if (!isQualDoc(document)) return `제${document.version}판`;
  return document.expiresOn ? `${formatDate(document.expiresOn)}까지` : '기한 없음';
}

export function renderLinkPage(
  { dispatch, documents }: Selection,
  { token, senderName, expiresAt }: { token: string; senderName: string; expiresAt: Date },
): RawResponse {
  return renderPublicPage({
    icon: 'document',
    tone: 'success',
    title: `장비 서류 ${documents.length}건이 도착했습니다`,
    description: `${senderName} 님이 보낸 ${dispatch.siteName} 현장의 서류입니다.`,
    // Relative to /links/{token}, so that it works behind any path prefix.
    action: { label: 'PDF 내려받기', url: `${token}/bundle` },
    sections: [
      {
        title: '들어 있는 서류',
        rows: documents.map((document) => ({
          label: DOC_TYPE_NAMES[document.docType].ko,
          value: describeDocument(document),
        })),
      },
    ],
    footnote: `이 링크는 ${formatSeoulDateTime(expiresAt)}까지 열 수 있습니다. 자격 서류를 내려받으면 장비 업체에 기록이 남습니다.`,
  });
}
