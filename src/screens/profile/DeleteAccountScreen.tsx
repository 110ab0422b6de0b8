import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileCheck from 'lucide-react-native/icons/file-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Undo from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ActionButtonProps } from '@/components/common/ActionButton';
import { ActionFooter } from '@/components/common/ActionFooter';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { NoticeRow } from '@/components/common/NoticeRow';
import { QueryView } from '@/components/common/QueryView';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SkeletonPage } from '@/components/common/SkeletonPage';
import { FormIntroduction } from '@/components/form/FormIntroduction';
import { spacing } from '@/constants/theme';
import { useDeletionPreview } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { UnpaidStatements } from './UnpaidStatements';
import { useQueuedReportSummary } from './useQueuedReportSummary';

const CONSEQUENCES = [
  { name: 'profile', icon: UserRoundX, tone: 'neutral' },
  { name: 'work', icon: Undo, tone: 'neutral' },
  { name: 'contracts', icon: FileCheck, tone: 'success' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  const queuedReports = useQueuedReportSummary();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteButton: ActionButtonProps = {
    label: t('account.deletion.title'),
    variant: 'danger',
    onPress: () => setIsConfirming(true),
  };
  const dispatchesButton: ActionButtonProps = {
    label: t('account.deletion.viewDispatches'),
    onPress: () => navigation.popTo('Main', { screen: 'Jobs', params: { segment: 'dispatches' } }),
  };
  const tasksButton: ActionButtonProps = {
    label: t('account.deletion.viewTasks'),
    onPress: () => navigation.popTo('Main', { screen: 'Home' }),
  };

  function choosePrimaryButton(activeDispatchCount: number, unconfirmedReportCount: number): ActionButtonProps {
    if (activeDispatchCount > 0) return dispatchesButton;
    return unconfirmedReportCount > 0 ? tasksButton : deleteButton;
  }

  return (
    <Screen>
      <NavigationHeader title={t('account.deletion.title')} />
      <QueryView query={query} skeleton={<SkeletonPage blockHeights={[36, 240]} />}>
        {({ activeDispatchCount, unconfirmedReportCount, unpaidStatements }) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <FormIntroduction heading={t('account.deletion.heading')} />
              {activeDispatchCount > 0 && (
                <NoticeRow
                  tone="error"
                  icon={OctagonX}
                  text={t('account.deletion.blocked', { count: activeDispatchCount })}
                  detail={t('account.deletion.blockedDetail')}
                />
              )}
              {unconfirmedReportCount > 0 && (
                <NoticeRow
                  tone="error"
                  icon={OctagonX}
                  text={t('account.deletion.unconfirmed', { count: unconfirmedReportCount })}
                  detail={t('account.deletion.unconfirmedDetail')}
                />
              )}
              {queuedReports && (
                <NoticeRow
                  tone="warning"
                  icon={CloudOff}
                  text={t('account.deletion.queued', queuedReports)}
                  detail={t('account.deletion.queuedDetail', queuedReports)}
                />
              )}
              {unpaidStatements.length > 0 && <UnpaidStatements statements={unpaidStatements} />}
              <RowGroup>
                {CONSEQUENCES.map(({ name, icon, tone }) => (
                  <View key={name} style={styles.consequence}>
                    <ListRow
                      leading={<IconTile icon={icon} tone={tone} />}
                      title={t(`account.deletion.${name}Title`)}
                      subtitle={t(`account.deletion.${name}Detail`)}
                    />
                  </View>
                ))}
              </RowGroup>
            </ScrollContent>
            <ActionFooter primary={choosePrimaryButton(activeDispatchCount, unconfirmedReportCount)} />
          </>
        )}
      </QueryView>
      <DeleteAccountSheet visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ consequence: { paddingVertical: spacing.sm } });
