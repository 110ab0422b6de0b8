import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { DocumentBadge } from '@/components/dispatch/DocumentBadge';
import { useDocumentLabels } from '@/components/dispatch/useDocumentLabels';
import { DocumentRow } from '@/components/equipment/DocumentRow';
import { useDispatchRefresh, useDocumentRetry } from '@/hooks/useDispatches';
import { QualDocsSection } from '@/screens/sharing/QualDocsSection';
import { SharingFooter } from '@/screens/sharing/SharingFooter';
import { SharingHistory } from '@/screens/sharing/SharingHistory';
import type { Dispatch } from '@/services/dispatchService';
import type { GeneratedDocSummary } from '@/services/documentService';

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

function DocumentGroup({ documents }: { documents: GeneratedDocSummary[] }): ReactElement {
  const navigation = useNavigation();
  const getLabels = useDocumentLabels();
  return (
    <RowGroup>
      {documents.map((document) => (
        <DocumentRow
          key={document.id}
          title={getLabels(document).title}
          subtitle={getLabels(document).versionLabel}
          trailing={<DocumentBadge document={document} />}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
        />
      ))}
    </RowGroup>
  );
}

export function DocumentsTab({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshDispatch = useDispatchRefresh(dispatch.id);
  const jobDocuments = dispatch.documents.filter(({ docType }) => docType !== 'workReport');
  const reportDocuments = dispatch.documents.filter(({ docType }) => docType === 'workReport');
  const needsDetails =
    dispatch.allowedActions.includes('editWorkDetails') &&
    dispatch.requiredDetails.some((field) => !dispatch.workDetails[field]?.length);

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
            <DocumentGroup documents={reportDocuments} />
          </>
        )}
        <SharingHistory dispatchId={dispatch.id} />
      </ScrollContent>
      <SharingFooter dispatchId={dispatch.id} />
    </>
  );
}
