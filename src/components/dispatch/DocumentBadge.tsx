import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Layers from 'lucide-react-native/icons/layers';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '@/components/common/StatusBadge';
import type { Schema } from '@/services/apiTypes';

type DocumentSummary = Schema<'GeneratedDocSummary'>;
type DocumentStatus = DocumentSummary['approval'] | Exclude<DocumentSummary['standing'], 'current'> | 'rendering';

export const DOCUMENT_APPEARANCES: Record<DocumentStatus, StatusAppearance> = {
  draft: { tone: 'neutral', icon: PencilLine },
  pending: { tone: 'info', icon: Hourglass },
  approved: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'error', icon: OctagonX },
  proposed: { tone: 'warning', icon: Signature },
  superseded: { tone: 'neutral', icon: Layers },
  void: { tone: 'neutral', icon: Ban },
  rendering: { tone: 'neutral', icon: FileClock },
};

/** An approver's decision stays visible after the version has been superseded. */
function getDocumentStatus({ approval, standing, fileKey }: DocumentSummary): DocumentStatus {
  if (approval !== 'draft') return approval;
  if (standing !== 'current') return standing;
  return fileKey ? 'draft' : 'rendering';
}

export function DocumentBadge({ document }: { document: DocumentSummary }): ReactElement {
  const { t } = useTranslation();
  const status = getDocumentStatus(document);
  return <StatusBadge {...DOCUMENT_APPEARANCES[status]} label={t(`dispatches.documents.statuses.${status}`)} />;
}
