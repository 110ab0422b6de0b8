import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type StatusAppearance } from '@/components/common/StatusBadge';
import type { Schema } from '@/services/apiTypes';

const APPEARANCES: Record<Schema<'DispatchStatus'>, StatusAppearance> = {
  scheduled: { tone: 'info', icon: CalendarCheck },
  inProgress: { tone: 'success', icon: HardHat },
  completed: { tone: 'neutral', icon: Flag },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function DispatchStatusBadge({ status }: { status: Schema<'DispatchStatus'> }): ReactElement {
  const { t } = useTranslation();
  return <StatusBadge {...APPEARANCES[status]} label={t(`dispatches.statuses.${status}`)} />;
}
