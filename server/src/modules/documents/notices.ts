import type { DispatchNotice } from '../dispatches/mail.js';
import type { LoadedDocument } from './load-documents.js';
import { DOCUMENT_TITLES } from './titles.js';

export function createApprovalRequestNotice(
  { id, docType, version }: LoadedDocument,
  requesterName: string,
): DispatchNotice {
  const title = DOCUMENT_TITLES[docType];
  return {
    template: 'approvalRequested',
    documentId: id,
    text: {
      ko: {
        subject: `승인 요청: ${title.ko}`,
        body: `${requesterName} 님이 ${title.ko} 제${version}판의 승인을 요청했습니다. 장비로 앱에서 확인해 주세요.`,
      },
      en: {
        subject: `Approval requested: ${title.en}`,
        body: `${requesterName} asked you to approve version ${version}. Open Approvals in Jangbiro to review it.`,
      },
    },
  };
}

export function createApprovedNotice({ id, docType, version }: LoadedDocument, approverName: string): DispatchNotice {
  const title = DOCUMENT_TITLES[docType];
  return {
    template: 'documentApproved',
    documentId: id,
    text: {
      ko: {
        subject: `승인 완료: ${title.ko}`,
        body: `${approverName} 님이 ${title.ko} 제${version}판을 승인했습니다.`,
      },
      en: { subject: `Approved: ${title.en}`, body: `${approverName} approved version ${version}.` },
    },
  };
}

export function createRejectedNotice({ id, docType, version }: LoadedDocument, approverName: string): DispatchNotice {
  const title = DOCUMENT_TITLES[docType];
  return {
    template: 'documentRejected',
    documentId: id,
    text: {
      ko: {
        subject: `반려: ${title.ko}`,
        body: `${approverName} 님이 ${title.ko} 제${version}판을 반려했습니다. 장비로 앱에서 수정한 뒤 다시 요청해 주세요.`,
      },
      en: {
        subject: `Rejected: ${title.en}`,
        body: `${approverName} rejected version ${version}. Edit it in Jangbiro and request approval again.`,
      },
    },
  };
}
