import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '@/components/common/StatusBadge';
import type { RequestSummary } from '@/services/requestService';

const REQUEST_APPEARANCES: Record<RequestSummary['status'], StatusAppearance> = {
  open: { tone: 'info', icon: CircleDot },
  offered: { tone: 'warning', icon: Timer },
  matched: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral', icon: Ban },
  expired: { tone: 'neutral', icon: CalendarX },
};

export function RequestStatusBadge({ status }: Pick<RequestSummary, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge {...REQUEST_APPEARANCES[status]} label={t(`requests.status.${status}`)} />;
}
