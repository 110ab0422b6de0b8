import { StatementDetailScreen } from '@/screens/billing/StatementDetailScreen';
import { StatementsScreen } from '@/screens/billing/StatementsScreen';
import { WorkReportFormScreen } from '@/screens/reports/WorkReportFormScreen';
import { Stack } from '../stack';

export const billingScreens = (
  <Stack.Group>
    <Stack.Screen name="WorkReportForm" component={WorkReportFormScreen} />
    <Stack.Screen name="Statements" component={StatementsScreen} />
    <Stack.Screen name="StatementDetail" component={StatementDetailScreen} />
  </Stack.Group>
);
