import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '@/components/common/StatusBadge';
import type { ReportDay } from './reportDays';

const APPEARANCES: Record<ReportDay['status'], StatusAppearance> = {
  missing: { tone: 'neutral', icon: PencilLine },
  waiting: { tone: 'warning', icon: CloudUpload },
  refused: { tone: 'error', icon: OctagonAlert },
  submitted: { tone: 'info', icon: Hourglass },
  returned: { tone: 'error', icon: Undo2 },
  confirmed: { tone: 'success', icon: CircleCheck },
};

export function ReportBadge({ status }: { status: ReportDay['status'] }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge {...APPEARANCES[status]} label={t(`reports.statuses.${status}`)} />;
}
