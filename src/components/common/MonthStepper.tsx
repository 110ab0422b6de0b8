import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface MonthStepperProps {
  /** `YYYY-MM`. */
  month: string;
  maximumMonth?: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, maximumMonth, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const stepMonth = (monthCount: number): void => onChange(format(addMonths(parseISO(month), monthCount), 'yyyy-MM'));

  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} label={t('common.previousMonth')} onPress={() => stepMonth(-1)} />
      <AppText variant="heading" align="center" aria-live="polite" style={styles.title}>
        {formatDate(month, 'month')}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('common.nextMonth')}
        disabled={maximumMonth !== undefined && month >= maximumMonth}
        onPress={() => stepMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
