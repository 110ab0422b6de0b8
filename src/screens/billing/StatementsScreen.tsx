import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { MonthStepper } from '@/components/common/MonthStepper';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useServerToday } from '@/hooks/useServerTime';
import type { ScreenProps } from '@/navigation/types';
import type { StatementSide } from '@/services/statementService';
import { getMonth } from '@/utils/dates';
import { MonthlyStatementList } from './MonthlyStatementList';
import { UnpaidStatementList } from './UnpaidStatementList';

const VIEWS = ['month', 'unpaid'] as const;
const SIDES: StatementSide[] = ['supplier', 'requester'];

export function StatementsScreen({ route }: ScreenProps<'Statements'>): ReactElement {
  const { t } = useTranslation();
  const { roles } = useCurrentUser();
  const currentMonth = getMonth(useServerToday());
  const isSupplier = roles.includes('supplier');
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [side, setSide] = useState<StatementSide>(isSupplier ? 'supplier' : 'requester');
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);

  return (
    <Screen>
      <NavigationHeader title={t('billing.title')} />
      <SegmentedTabs
        segments={VIEWS.map((value) => ({ value, label: t(`billing.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {isSupplier && roles.length > 1 && (
        <View style={styles.controls}>
          <ChipRow wrap>
            {SIDES.map((value) => (
              <Chip
                key={value}
                variant="outline"
                label={t(`billing.sides.${value}`)}
                selected={value === side}
                onPress={() => setSide(value)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {view === 'month' ? (
        <>
          <View style={styles.controls}>
            <MonthStepper month={month} maximumMonth={currentMonth} onChange={setMonth} />
          </View>
          <MonthlyStatementList side={side} month={month} />
        </>
      ) : (
        <UnpaidStatementList side={side} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm } });
