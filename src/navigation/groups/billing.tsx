import { StatementDetailScreen } from '@/screens/billing/StatementDetailScreen';
import { StatementsScreen } from '@/screens/billing/StatementsScreen';
import { WorkPhotoScreen } from '@/screens/reports/WorkPhotoScreen';
import { WorkReportFormScreen } from '@/screens/reports/WorkReportFormScreen';
import { Stack } from '../stack';

export const billingScreens = (
  <Stack.Group>
    <Stack.Screen name="WorkReportForm" component={WorkReportFormScreen} />
    {/* Drawing a mask from left to right would otherwise start iOS's back swipe. */}
    <Stack.Screen name="WorkPhoto" component={WorkPhotoScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="Statements" component={StatementsScreen} />
    <Stack.Screen name="StatementDetail" component={StatementDetailScreen} />
  </Stack.Group>
);
