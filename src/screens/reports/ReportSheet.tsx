import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { NoticeRow } from '@/components/common/NoticeRow';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { ReasonSheet } from '@/components/overlay/ReasonSheet';
import { radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useConfirmReports, useReturnReport } from '@/hooks/useWorkReports';
import type { WorkReport } from '@/services/workReportService';
import { ReportBadge } from './ReportBadge';
import { useReportSummary } from './useReportSummary';
import { WorkPhoto } from './WorkPhoto';

interface ReportSheetProps {
  /** The report as it was when the sheet opened, so that a decision names the version that was read. */
  report: WorkReport;
  visible: boolean;
  onClose: () => void;
}

export function ReportSheet({ report, visible, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatSummary = useReportSummary();
  const navigation = useNavigation();
  const [isReturning, setIsReturning] = useState(false);
  const { dispatchId, date, documentId, photoKey, allowedActions } = report;
  const confirmAction = useConfirmReports(dispatchId, { successMessage: t('reports.confirmed') });
  const { mutateAsync: returnReport } = useReturnReport();

  function createClosingHandler(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  const footer = (
    <View style={styles.stack}>
      {allowedActions.includes('confirm') && (
        <ButtonRow
          secondary={{ label: t('reports.return'), onPress: createClosingHandler(() => setIsReturning(true)) }}
          primary={{
            label: t('reports.confirm'),
            icon: Check,
            onPress: createClosingHandler(() => confirmAction.run([report])),
          }}
        />
      )}
      {allowedActions.includes('correct') && (
        <ActionButton
          variant="secondary"
          icon={Pencil}
          label={t('reports.correct')}
          onPress={createClosingHandler(() => navigation.navigate('WorkReportForm', { dispatchId, date }))}
        />
      )}
      {documentId && (
        <ActionButton
          variant="secondary"
          icon={FileText}
          label={t('reports.openDocument')}
          onPress={createClosingHandler(() => navigation.navigate('DocumentViewer', { documentId }))}
        />
      )}
    </View>
  );

  return (
    <>
      <ModalSheet visible={visible} onClose={onClose} title={formatDate(date, 'full')} footer={footer}>
        <View style={styles.stack}>
          <View style={styles.heading}>
            <AppText variant="heading">{formatSummary(report)}</AppText>
            <ReportBadge status={report.status} />
          </View>
          <AppText>{report.description}</AppText>
          {report.isPhotoWithheld && <NoticeRow tone="neutral" icon={EyeOff} text={t('reports.photoWithheld')} />}
          {photoKey && !report.isPhotoWithheld && (
            <View style={styles.photo}>
              <WorkPhoto source={{ key: photoKey }} resizeMode="contain" />
            </View>
          )}
          {photoKey && allowedActions.includes('maskPhoto') && (
            <ActionButton
              variant="text"
              size="small"
              icon={EyeOff}
              label={t('fleet.document.hideMore')}
              onPress={createClosingHandler(() => navigation.navigate('WorkPhoto', { fileKey: photoKey }))}
            />
          )}
          {allowedActions.includes('confirm') && (
            <AppText variant="note" color="textSecondary">
              {t('reports.confirmHint')}
            </AppText>
          )}
        </View>
      </ModalSheet>
      <ReasonSheet
        visible={isReturning}
        onClose={() => setIsReturning(false)}
        title={t('reports.returnTitle')}
        description={t('reports.returnMessage')}
        confirmLabel={t('reports.return')}
        onSubmit={(reason) => returnReport({ report, reason })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  photo: { borderRadius: radii.card, overflow: 'hidden' },
});
