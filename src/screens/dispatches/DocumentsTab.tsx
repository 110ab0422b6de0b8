import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { describeMissingDetails } from '@/components/dispatch/describeMissingDetails';
import { useDispatchRefresh, useDocumentRetry } from '@/hooks/useDispatches';
import { QualDocsSection } from '@/screens/sharing/QualDocsSection';
import { SharingFooter } from '@/screens/sharing/SharingFooter';
import { SharingHistory } from '@/screens/sharing/SharingHistory';
import type { Dispatch } from '@/services/dispatchService';
import { DocumentGroup } from './DocumentGroup';

/** A long hire has a report for every day, which would push the share log far down the page. */
const COLLAPSED_REPORT_COUNT = 3;

function PendingNotice({ dispatchId }: { dispatchId: string }): ReactElement {
  const { t } = useTranslation();
  const retryAction = useDocumentRetry(dispatchId);
  return (
    <NoticeRow
      tone="info"
      icon={FileClock}
      text={t('dispatches.documents.pendingTitle')}
      detail={t('dispatches.documents.pendingMessage')}
      action={retryAction.isPending ? undefined : { label: t('common.retry'), onPress: retryAction.run }}
    />
  );
}

export function DocumentsTab({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshDispatch = useDispatchRefresh(dispatch.id);
  const jobDocuments = dispatch.documents.filter(({ docType }) => docType !== 'workReport');
  const reportDocuments = dispatch.documents.filter(({ docType }) => docType === 'workReport').reverse();
  const missingDetails = dispatch.requiredDetails.filter((field) => !dispatch.workDetails[field]?.length);
  const needsDetails = dispatch.allowedActions.includes('editWorkDetails') && missingDetails.length > 0;

  return (
    <>
      <ScrollContent onRefresh={refreshDispatch}>
        {dispatch.documentsPending && <PendingNotice dispatchId={dispatch.id} />}
        <SectionHeader
          title={t('dispatches.documents.jobDocuments')}
          detail={t('dispatches.documents.madeAutomatically')}
        />
        <DocumentGroup documents={jobDocuments} />
        {needsDetails && (
          <NoticeRow
            tone="warning"
            icon={ClipboardList}
            text={t('dispatches.viewer.needsDetails')}
            detail={describeMissingDetails(missingDetails, t)}
            action={{
              label: t('common.add'),
              onPress: () => navigation.navigate('WorkDetailsForm', { dispatchId: dispatch.id }),
            }}
          />
        )}
        <QualDocsSection dispatchId={dispatch.id} />
        {reportDocuments.length > 0 && (
          <>
            <SectionHeader title={t('dispatches.documents.reportDocuments')} />
            <DocumentGroup documents={reportDocuments} collapsedCount={COLLAPSED_REPORT_COUNT} />
          </>
        )}
        <SharingHistory dispatchId={dispatch.id} />
      </ScrollContent>
      <SharingFooter dispatchId={dispatch.id} />
    </>
  );
}
