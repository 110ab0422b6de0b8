import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '@/components/common/StatusBadge';
import type { Schema } from '@/services/apiTypes';

type StatementStatus = Schema<'Statement'>['status'];

const APPEARANCES: Record<StatementStatus, StatusAppearance> = {
  nothingBilled: { tone: 'neutral', icon: CircleMinus },
  unpaid: { tone: 'info', icon: Hourglass },
  overdue: { tone: 'error', icon: OctagonAlert },
  paid: { tone: 'success', icon: CircleCheck },
};

export function StatementBadge({ status }: { status: StatementStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge {...APPEARANCES[status]} label={t(`billing.statuses.${status}`)} />;
}
