import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { RowGroup } from '@/components/common/RowGroup';
import { DocumentBadge } from '@/components/dispatch/DocumentBadge';
import { useDocumentLabels } from '@/components/dispatch/useDocumentLabels';
import { DocumentRow } from '@/components/equipment/DocumentRow';
import type { GeneratedDocSummary } from '@/services/documentService';

interface DocumentGroupProps {
  documents: GeneratedDocSummary[];
  /** The number of rows that show until the user asks for the rest. */
  collapsedCount?: number;
}

/** A confirmed report is final whether or not it goes for approval, so "Draft" would mislead. */
function isUnreviewedReport({ docType, approval, fileKey }: GeneratedDocSummary): boolean {
  return docType === 'workReport' && approval === 'draft' && fileKey !== null;
}

export function DocumentGroup({ documents, collapsedCount }: DocumentGroupProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLabels = useDocumentLabels();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDocuments = isExpanded ? documents : documents.slice(0, collapsedCount);

  return (
    <RowGroup>
      {visibleDocuments.map((document) => (
        <DocumentRow
          key={document.id}
          title={getLabels(document).title}
          subtitle={getLabels(document).versionLabel}
          trailing={isUnreviewedReport(document) ? undefined : <DocumentBadge document={document} />}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
        />
      ))}
      {visibleDocuments.length < documents.length && (
        <ActionButton variant="text" label={t('sharing.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </RowGroup>
  );
}
