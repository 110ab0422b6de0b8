import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Guarantee } from '@/services/guaranteeService';

interface FilingNoticeProps {
  filing: NonNullable<Guarantee['filing']>;
  onUndo?: () => void;
}

export function FilingNotice({ filing: { deadline, daysLeft, filedOn }, onUndo }: FilingNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = formatDate(filedOn ?? deadline);

  if (filedOn) {
    return (
      <NoticeRow
        tone="success"
        icon={CircleCheck}
        text={t('billing.guarantee.filed')}
        detail={t('billing.guarantee.filedHint', { date })}
        action={onUndo && { label: t('billing.guarantee.undo'), onPress: onUndo }}
      />
    );
  }
  if (daysLeft < 0) {
    return (
      <NoticeRow
        tone="error"
        icon={OctagonAlert}
        text={t('billing.guarantee.deadlinePassed')}
        detail={t('billing.guarantee.deadlinePassedHint', { date })}
      />
    );
  }
  return (
    <NoticeRow
      tone="warning"
      icon={AlarmClock}
      text={daysLeft === 0 ? t('billing.guarantee.dueToday') : t('billing.guarantee.daysLeft', { count: daysLeft })}
      detail={t('billing.guarantee.deadlineHint', { date })}
    />
  );
}
