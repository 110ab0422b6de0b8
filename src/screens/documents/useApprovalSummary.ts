import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import type { StatusAppearance } from '@/components/common/StatusBadge';
import { describeMissingDetails } from '@/components/dispatch/describeMissingDetails';
import { DOCUMENT_APPEARANCES } from '@/components/dispatch/DocumentBadge';
import { useFormatters } from '@/hooks/useFormatters';
import type { GeneratedDoc } from '@/services/documentService';

interface ApprovalSummary extends StatusAppearance {
  title: string;
  detail: string;
}

/** Describes a document's approval state. An approver's decision comes first, because it never changes. */
export function useApprovalSummary(document: GeneratedDoc): ApprovalSummary {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { approvedAt, approverName, rejectReason, requestedAt, awaitedSide, standing } = document;
  const describeState = (
    state: 'draft' | 'superseded' | 'void' | 'cancelled',
  ): Pick<ApprovalSummary, 'title' | 'detail'> => ({
    title: t(`dispatches.viewer.${state}`),
    detail: t(`dispatches.viewer.${state}Detail`),
  });

  if (approvedAt) {
    return {
      ...DOCUMENT_APPEARANCES.approved,
      title: t(document.isSelfApproval ? 'dispatches.viewer.selfApproved' : 'dispatches.viewer.approved'),
      detail: `${approverName} · ${formatDateTime(approvedAt, 'long')}`,
    };
  }
  if (rejectReason) {
    return {
      ...DOCUMENT_APPEARANCES.rejected,
      title: t('dispatches.viewer.rejected', { name: approverName }),
      detail: rejectReason,
    };
  }
  if (requestedAt) {
    return {
      ...DOCUMENT_APPEARANCES.pending,
      title: t(
        document.allowedActions.includes('approve') ? 'dispatches.viewer.waitingForYou' : 'dispatches.viewer.waiting',
      ),
      detail: t('dispatches.viewer.requestedBy', { name: document.requestedByName, time: formatDateTime(requestedAt) }),
    };
  }
  if (awaitedSide) {
    return {
      ...DOCUMENT_APPEARANCES.proposed,
      title: t(`dispatches.viewer.awaitingSignature.${awaitedSide}`),
      detail: t('dispatches.viewer.awaitingSignatureDetail'),
    };
  }
  if (standing === 'superseded' || standing === 'void')
    return { ...DOCUMENT_APPEARANCES[standing], ...describeState(standing) };
  if (document.isDispatchCancelled) return { ...DOCUMENT_APPEARANCES.void, ...describeState('cancelled') };
  if (document.missingDetails.length > 0 && document.allowedActions.includes('requestApproval')) {
    return {
      tone: 'warning',
      icon: ClipboardList,
      title: t('dispatches.viewer.needsDetails'),
      detail: describeMissingDetails(document.missingDetails, t),
    };
  }
  return { ...DOCUMENT_APPEARANCES.draft, ...describeState('draft') };
}
