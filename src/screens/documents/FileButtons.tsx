import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { useDocumentLabels } from '@/components/dispatch/useDocumentLabels';
import { useSaveFile, type RemoteFile } from '@/hooks/useFiles';
import { ShareSheet } from '@/screens/sharing/ShareSheet';
import type { GeneratedDoc } from '@/services/documentService';

export function FileButtons({ document, file }: { document: GeneratedDoc; file: RemoteFile }): ReactElement {
  const { t } = useTranslation();
  const { title, versionLabel } = useDocumentLabels()(document);
  const saveAction = useSaveFile();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <IconButton
        icon={Download}
        label={t('common.download')}
        loading={saveAction.isPending}
        onPress={() => saveAction.run(file)}
      />
      {document.allowedActions.includes('share') && (
        <>
          <IconButton icon={Share2} label={t('common.share')} onPress={() => setIsSharing(true)} />
          <ShareSheet
            dispatchId={document.dispatchId}
            document={{ id: document.id, title: `${title} ${versionLabel}` }}
            visible={isSharing}
            onClose={() => setIsSharing(false)}
          />
        </>
      )}
    </>
  );
}
