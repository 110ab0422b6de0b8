import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { DocumentBadge } from '@/components/dispatch/DocumentBadge';
import { useDocumentLabels } from '@/components/dispatch/useDocumentLabels';
import { DocumentRow } from '@/components/equipment/DocumentRow';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { GeneratedDoc } from '@/services/documentService';

interface VersionHistoryProps {
  document: GeneratedDoc;
  onOpenVersion: (documentId: string) => void;
}

export function VersionHistory({ document, onOpenVersion }: VersionHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getLabels = useDocumentLabels();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('dispatches.viewer.history');

  function openVersion(documentId: string): void {
    setIsOpen(false);
    onOpenVersion(documentId);
  }

  return (
    <>
      <IconButton icon={Layers} variant="filled" label={title} onPress={() => setIsOpen(true)} />
      <ModalSheet visible={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {document.versions.map((version) => {
          const { versionLabel } = getLabels(version);
          return (
            <DocumentRow
              key={version.id}
              title={
                version.standing === 'current' ? t('dispatches.viewer.currentVersion', { versionLabel }) : versionLabel
              }
              subtitle={formatDateTime(version.createdAt)}
              trailing={<DocumentBadge document={version} />}
              onPress={() => openVersion(version.id)}
            />
          );
        })}
      </ModalSheet>
    </>
  );
}
